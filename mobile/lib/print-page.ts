import { printAsync } from 'expo-print'

/** Opens the system's print dialog, which also saves as PDF. */
export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: unknown) => {
    // iOS rejects when the dialog is closed without printing.
    if (!String(error).includes('did not complete')) throw error
  })
}
