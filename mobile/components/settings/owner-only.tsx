import Lock from 'lucide-react-native/icons/lock'
import { EmptyState } from '@/components/ui/states'

export function OwnerOnly() {
  return (
    <EmptyState icon={Lock} title="Owner only" message="Ask the business’s owner to change this." />
  )
}
