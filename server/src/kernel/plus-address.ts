const TAG = /\+([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})@/i

/** One mailbox serves every business: the tag says whose a reply or a bounce is. */
export function plusAddress(mailbox: string, businessId: string): string {
  return mailbox.replace('@', `+${businessId.replaceAll('-', '')}@`)
}

export function businessOfPlusAddress(address: string): string | null {
  return TAG.exec(address)?.slice(1).join('-').toLowerCase() ?? null
}
