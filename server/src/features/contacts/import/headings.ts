import type { ColumnField } from '@crm/core/shapes/contact-import'

const PHONE = String.raw`(?:tele?)?phones?|tel|telefono?|telefonnummer|ph`
const MOBILE = String.raw`mobile?s?|mob|cell\w*|celular|movil|handy|portable|sms|text|iphone|whatsapp`
const EMAIL = String.raw`e? ?mails?|emailaddress|correo|courriel`
const REFUSAL = String.raw`unsub\w*|opt(?:ed)? ?out|(?:do not|don t|dont|no) (?:contact|call|text\w*|sms|e? ?mail\w*|service|disturb|market\w*|solicit)|dnc|dnd|blacklist\w*|blocked|suppress\w*`
const AGREEMENT = String.raw`subscribed|subscri\w+ status|opt(?:ed)? ?in|consent\w*|permission|(?:accepts?|allows?|receives?|can|may|ok to) (?:\w+ )?(?:marketing|contact|text\w*|sms|e? ?mail\w*)|(?:marketing|e? ?mail|sms) status`
const STREET = String.raw`address(?:es)?|street|addr|direccion|adresse|strasse`
const LOCALITY = String.raw`city|town|state|province|region|zip|zipcode|postal|postcode|post code|apt|suite|unit`

export const PART_OF_ADDRESS = word(LOCALITY)

/** The first that matches decides. */
const RULES: [RegExp, ColumnField | ((heading: string) => ColumnField)][] = [
  [
    word(
      'link|url|ip|id|fax|pager|phonetic|yomi|assistant s?|spouse|manager s?|referred|emergency'
    ),
    'ignore',
  ],
  [word(REFUSAL), (heading) => byChannel(heading, ['doNotContact', 'noTexts', 'noEmail'])],
  [word(AGREEMENT), (heading) => byChannel(heading, ['agreed', 'agreedTexts', 'agreedEmail'])],
  [/^(?:(?:contact|customer|client|lead|record) )?(?:type|status)$|^is (?:a )?lead$/, 'type'],
  [
    /^(?:(?:contact|customer|client) )?(?:tags?|labels|groups?|categor(?:y|ies))$|^group membership$/,
    'tags',
  ],
  [
    word(
      'type|label|date|time|count|ext|extension|country|county|carrier|verified|sent|notes?|receives?|enabled|message|formatted|preference|preferred method'
    ),
    'ignore',
  ],
  [new RegExp(`(?:${EMAIL}) (?:\\d+ )?display name`), 'ignore'],
  [word(MOBILE), 'mobile'],
  [word(`${PHONE}|phonenumber|landline`), 'phone'],
  [
    /^(?:(?:home|work|office|business|contact|main|primary|other|alt\w*|day\w*|evening) (?:number|no|num)s?|numbers?)(?: \d+)?$/,
    'phone',
  ],
  [/^mail(?:ing)? (?:address|street|city|state|zip)/, 'address'],
  [word(EMAIL), 'email'],
  [/(?:^| )(?:first|given|fore|christian|f) ?name$|^(?:first|nombre|vorname|prenom)$/, 'firstName'],
  [/(?:^| )(?:last|family|sur|l) ?name$|^(?:last|apellidos?|nachname|nom)$/, 'lastName'],
  [/^(?:company|business|organi[sz]ation|account)(?: \d+)?(?: name)?$/, 'company'],
  [
    /^(?:(?:cust|customer|client|contact|lead|primary|your|(?:home ?)?owner|tenant|resident)(?: s)? ?)?(?:(?:full|display) ?)?names?$|^(?:customer|client|contact|person|home ?owner|tenant|resident)s?$/,
    'fullName',
  ],
  [word(`${STREET}|${LOCALITY}`), 'address'],
]

export function fieldOfHeading(heading: string): ColumnField | null {
  const words = headingWords(heading)
  const [, field] = RULES.find(([pattern]) => pattern.test(words)) ?? []
  return typeof field === 'function' ? field(words) : (field ?? null)
}

/** "Main Phone #s", "mainPhone" and "MAIN_PHONE" all begin "main phone". */
export function headingWords(heading: string): string {
  return heading
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/\((?:optional|required)\)/i, '')
    .replace(/(?<=[A-Za-z][a-z])(?=[A-Z\d])/g, ' ')
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim()
}

const NAMES_TEXTS = word(`${MOBILE}|${PHONE}|text\\w+|calls?`)
const NAMES_EMAIL = word(`${EMAIL}|newsletter`)

function byChannel(heading: string, [both, texts, email]: [ColumnField, ColumnField, ColumnField]) {
  const namesTexts = NAMES_TEXTS.test(heading)
  if (namesTexts === NAMES_EMAIL.test(heading)) return both
  return namesTexts ? texts : email
}

function word(alternatives: string): RegExp {
  return new RegExp(`\\b(?:${alternatives})\\b`)
}
