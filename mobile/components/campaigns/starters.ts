export interface Starter {
  name: string
  subject: string
  body: string
}

export const STARTERS: readonly Starter[] = [
  {
    name: 'Seasonal check',
    subject: 'Time for your seasonal check',
    body: 'Hi {{firstName|there}}, it is time for your seasonal check. Reply to pick a day that suits you.',
  },
  {
    name: 'Openings this week',
    subject: 'We have openings this week',
    body: 'Hi {{firstName|there}}, we have a few openings this week. Reply or call {{businessPhone}} to book.',
  },
  {
    name: 'Been a while',
    subject: 'Anything we can help with?',
    body: 'Hi {{firstName|there}}, it has been a while. Is there anything that needs a look? Just reply here.',
  },
  {
    name: 'Ask for referrals',
    subject: 'Thank you from {{businessName}}',
    body: 'Thanks for choosing us, {{firstName}}. If a neighbor needs a hand, our number is {{businessPhone}}.',
  },
]
