import { router } from 'expo-router'
import { Button } from '@/components/ui/button'
import { confirm } from '@/components/ui/confirm'
import { toast } from '@/components/ui/toast'
import { attempt } from '@/lib/attempt'
import { useAccount } from '@/lib/use-account'
import { useTestCampaignMutation } from '@/store/api/campaigns'
import { formatAddress } from './campaign-words'
import type { Draft } from './use-draft'

export function TestButton({ draft }: { draft: Draft }) {
  const { member, business } = useAccount()
  const [test, { isLoading }] = useTestCampaignMutation()
  const sendTest = async () => {
    if (draft.values.channel === 'sms' && !member.phone) {
      const wantsToAdd = await confirm({
        title: 'Where should it go?',
        message: 'A test text goes to the mobile number in your profile, and there is none yet.',
        confirmLabel: 'Add my number',
      })
      if (wantsToAdd) router.push('/settings/profile')
      return
    }
    const sent = await attempt(draft.save().then(() => test(draft.id).unwrap()))
    if (sent) toast.success(`Test on its way to ${formatAddress(sent.to, business.country)}`)
  }
  return (
    <Button
      title="Send me a test"
      variant="link"
      className="-my-2 self-start"
      loading={isLoading}
      onPress={sendTest}
    />
  )
}
