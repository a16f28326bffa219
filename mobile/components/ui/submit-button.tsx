import { View } from 'react-native'
import { Button } from './button'
import { StatusStrip } from './status-strip'

interface SubmitButtonProps {
  form: { submit: () => Promise<void>; submitting: boolean; error: string | undefined }
  title?: string
  disabled?: boolean
}

/** Says why saving failed right above the button, since the wrong field may be out of view. */
export function SubmitButton({ form, title = 'Save', disabled }: SubmitButtonProps) {
  return (
    <View className="gap-2">
      {form.error ? <StatusStrip tone="destructive" text={form.error} /> : null}
      <Button title={title} loading={form.submitting} disabled={disabled} onPress={form.submit} />
    </View>
  )
}
