import type { ConsentChange } from '@crm/core/shapes/consent'

export const CHANNEL_WORDS = {
  sms: {
    title: 'Texts and automated calls',
    stop: 'Stop texts',
    allow: 'Allow texts again',
    stopping: 'This number gets no more texts or automated calls, not even your own replies.',
    howToUndo: 'Only they can undo this, by texting START.',
  },
  email: {
    title: 'E-mail',
    stop: 'Stop e-mail',
    allow: 'Allow e-mail again',
    stopping: 'This address gets no more e-mail, not even your own replies.',
    howToUndo: 'Only they can undo this, from the unsubscribe link in one of your e-mails.',
  },
}

export function describeChange({ optedOut, source, memberName }: ConsentChange): string {
  const member = memberName ?? 'A team member'
  const change = optedOut ? 'Opted out' : 'Opted back in'
  return {
    text: `${change} by text`,
    call: `${change} on a call`,
    email: `${change} by e-mail`,
    link: `${change} from the link in an e-mail`,
    complaint: 'Marked an e-mail as spam',
    member: `${member} ${optedOut ? 'entered an' : 'undid the'} opt-out`,
    import: `${member} imported them as opted out`,
  }[source]
}
