import type { Wording } from './follow-up-wording.ts'
import type { MessageChannel } from './shapes/common.ts'
import {
  forEachRule,
  type FollowUpRule,
  type FollowUpRules,
  type RuleChanges,
} from './shapes/follow-up-rules.ts'
import type { FollowUpPurpose } from './shapes/follow-up.ts'

type Words = Pick<FollowUpRule, 'text' | 'subject' | 'mail'>

const WHEN_AND_WHERE = '{{service}}, {{day}} at {{time}}. Address: {{address|to be confirmed}}.'

export const DEFAULT_RULES: FollowUpRules = {
  callBacksBy: 'assistant',
  wants_quote: {
    enabled: true,
    channel: 'email',
    delayMin: 0,
    ...words(
      'Your quote request',
      'thanks for calling {{businessName}} about {{topic|a quote}}.',
      'Reply with any details or photos that would help, and we will send you an estimate.'
    ),
  },
  booked: {
    enabled: true,
    channel: 'sms',
    delayMin: 0,
    ...words(
      'You are booked for {{day}}',
      `you're booked with {{businessName}}: ${WHEN_AND_WHERE}`,
      'To move or cancel it, reply or give us a call.'
    ),
  },
  missed: {
    enabled: true,
    channel: 'call',
    delayMin: 2,
    ...words(
      'Sorry we missed your call',
      'this is {{businessName}}. Sorry we missed your call. Reply and tell us how we can help.'
    ),
  },
  voicemail: {
    enabled: true,
    channel: 'call',
    delayMin: 30,
    ...words(
      'We have your message',
      '{{businessName}} has your message about {{topic|the job}}. We will be in touch soon.'
    ),
  },
  question: {
    enabled: false,
    channel: 'sms',
    delayMin: 0,
    ...words(
      'Thanks for calling',
      'thanks for calling {{businessName}} about {{topic|your question}}. Reply if we can help with anything else.'
    ),
  },
  transferred: {
    enabled: false,
    channel: 'sms',
    delayMin: 0,
    ...words(
      'Thanks for calling',
      'thanks for speaking with {{businessName}} about {{topic|the job}}. Reply if we can help with anything else.'
    ),
  },
  reminder: {
    enabled: true,
    channel: 'sms',
    delayMin: 0,
    ...words(
      'Reminder: {{day}} at {{time}}',
      `a reminder from {{businessName}}: ${WHEN_AND_WHERE}`
    ),
  },
  no_show: {
    enabled: true,
    channel: 'sms',
    delayMin: 30,
    ...words(
      'Your {{day}} appointment',
      "{{businessName}} here, checking on your {{day}} appointment ({{service}}). If it didn't happen, reply and we'll find a new time."
    ),
  },
}

const FIXED_WORDS = {
  last_text: words(
    'We tried to reach you',
    'this is {{businessName}}. We tried to reach you about {{topic|your call}}. Reply here or call {{businessPhone|us}} when it suits you.'
  ),
  by_hand: words(
    'Following up',
    'this is {{businessName}}, just following up. Reply and tell us how we can help.'
  ),
}

export function applyRuleChanges(rules: FollowUpRules, changes: RuleChanges): FollowUpRules {
  return {
    callBacksBy: changes.callBacksBy ?? rules.callBacksBy,
    ...forEachRule((name) => ({ ...rules[name], ...changes[name] })),
  }
}

export function templateFor(
  rules: FollowUpRules,
  purpose: FollowUpPurpose,
  channel: MessageChannel
): Wording {
  const isFixed = purpose === 'last_text' || purpose === 'by_hand'
  const { text, subject, mail } = isFixed ? FIXED_WORDS[purpose] : rules[purpose]
  return channel === 'sms' ? { subject: null, body: text } : { subject, body: mail }
}

function words(subject: string, sentences: string, onlyInMail?: string): Words {
  const paragraphs = [
    'Hi {{firstName}},',
    sentences.replace(/^./, (letter) => letter.toUpperCase()),
    ...(onlyInMail ? [onlyInMail] : []),
    '{{businessName}}\n{{businessPhone}}',
  ]
  return { subject, text: `Hi {{firstName}}, ${sentences}`, mail: paragraphs.join('\n\n') }
}
