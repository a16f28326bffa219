import { router } from 'expo-router'
import Copy from 'lucide-react-native/icons/copy'
import Download from 'lucide-react-native/icons/download'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { Badge, type Status } from '@/components/ui/badge'
import { Button, IconButton } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { attempt } from '@/lib/attempt'
import { goBack } from '@/lib/go-back'
import { useDeleteCampaignMutation, useDuplicateCampaignMutation } from '@/store/api/campaigns'
import { download } from '@/store/download'
import type { Draft } from './use-draft'

interface CampaignMenuProps {
  id: string
  title: string
  status: Status
  hasStarted?: boolean
  draft?: Draft
}

/** The status and the lesser actions, for the right of the screen's title. */
export function CampaignMenu({ id, title, status, hasStarted = false, draft }: CampaignMenuProps) {
  const [isOpen, setIsOpen] = useState(false)
  const [isDeleting, setIsDeleting] = useState(false)
  const [duplicate, duplication] = useDuplicateCampaignMutation()
  const [remove, removal] = useDeleteCampaignMutation()
  const close = () => {
    setIsOpen(false)
    setIsDeleting(false)
  }

  const openCopy = async () => {
    const saved = draft?.save() ?? Promise.resolve()
    const copy = await attempt(saved.then(() => duplicate(id).unwrap()))
    close()
    if (copy) router.push(`/campaigns/${copy.id}`)
  }
  const deleteForGood = async () => {
    const settled = draft?.save() ?? Promise.resolve()
    if (
      !(await attempt(
        settled.then(() => remove(id).unwrap()),
        'Campaign deleted'
      ))
    )
      return
    close()
    goBack()
  }
  const exportResults = async () => {
    await attempt(download(`/campaigns/${id}/export`, 'campaign-results.csv', 'text/csv'))
    close()
  }

  return (
    <>
      <Badge {...status} />
      <IconButton
        icon={Ellipsis}
        label="More actions"
        className="-ml-1 -mr-3"
        onPress={() => {
          setIsOpen(true)
        }}
      />
      <Dialog open={isOpen} onClose={close} title={isDeleting ? `Delete “${title}”?` : title}>
        {isDeleting ? (
          <>
            <Button
              title="Delete for good"
              variant="destructive"
              loading={removal.isLoading}
              onPress={deleteForGood}
            />
            <Button title="Keep it" variant="outline" onPress={close} />
          </>
        ) : (
          <>
            <Button
              title="Duplicate"
              icon={Copy}
              variant="outline"
              loading={duplication.isLoading}
              onPress={openCopy}
            />
            {hasStarted ? (
              <Button
                title="Export results"
                icon={Download}
                variant="outline"
                onPress={exportResults}
              />
            ) : (
              <Button
                title="Delete"
                icon={Trash}
                variant="destructive"
                onPress={() => {
                  setIsDeleting(true)
                }}
              />
            )}
          </>
        )}
      </Dialog>
    </>
  )
}
