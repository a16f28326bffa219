const withCents = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' })

/** "$378.86" */
export function formatMoney(cents: number): string {
  return withCents.format(cents / 100)
}

/** "$18,450", keeping the cents only when there are some. */
export function formatMoneyBriefly(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '')
}
