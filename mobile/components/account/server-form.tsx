import * as z from 'zod'
import { Card } from '@/components/ui/card'
import { SubmitButton } from '@/components/ui/submit-button'
import { TextField } from '@/components/ui/text-field'
import { serverOrigin } from '@/lib/server-address'
import { useForm } from '@/lib/use-form'
import { accountApi } from '@/store/api/account'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { serverChosen } from '@/store/session'

const ServerChoice = z.object({
  address: z.string().refine(serverOrigin, 'Enter an address such as crm.example.com.'),
})

export function ServerForm({ onChosen }: { onChosen: () => void }) {
  const dispatch = useAppDispatch()
  const current = useAppSelector((state) => state.session.serverUrl)
  const form = useForm(ServerChoice, {
    initial: { address: current },
    guardLeaving: false,
    save: async ({ address }) => {
      dispatch(serverChosen(serverOrigin(address) ?? ''))
      const health = await dispatch(
        accountApi.endpoints.health.initiate(undefined, { subscribe: false, forceRefetch: true })
      )
      if (!health.isError) return
      dispatch(serverChosen(current))
      throw new Error('No Voice CRM server answered there. Check the address and your connection.')
    },
    onSaved: onChosen,
  })
  return (
    <Card>
      <TextField
        label="Server address"
        kind="url"
        placeholder="crm.example.com"
        hint="Whoever runs your server has it."
        onSubmitEditing={() => void form.submit()}
        {...form.field('address')}
      />
      <SubmitButton form={form} title="Connect" />
    </Card>
  )
}
