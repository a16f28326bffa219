import { confirm } from '@/components/ui/confirm'
import { counted } from '@/lib/words'
import { useSignOutMutation } from './api/account'
import { useAppDispatch, useAppSelector } from './hooks'
import { selectOwnEdits } from './select-edits'
import { tokenReplaced } from './session'

export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch()
  const [endSignIn] = useSignOutMutation()
  const unsentCount = useAppSelector(selectOwnEdits).length
  return async () => {
    const question = {
      title: 'Sign out?',
      message: `This device holds ${counted(unsentCount, 'unsent change')}, which will wait until you sign in here again.`,
      confirmLabel: 'Sign out anyway',
    }
    if (unsentCount > 0 && !(await confirm(question))) return
    await endSignIn()
    dispatch(tokenReplaced(null))
  }
}
