import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { Button } from './button'

/** A list's create action, beside its title. */
export function AddButton({ label, href }: { label: string; href: string }) {
  return (
    <Button
      title="New"
      aria-label={label}
      variant="link"
      icon={Plus}
      onPress={() => {
        router.push(href)
      }}
    />
  )
}
