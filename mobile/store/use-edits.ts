import { toast } from '@/components/ui/toast'
import type { Edit, EditableTable, QueuedEdit } from './edit-queue'
import { useAppDispatch, useAppSelector } from './hooks'
import { selectWaitingEdits } from './select-edits'
import { submitEdit } from './send-edits'

export type Pending<Item> = Item & { pending: boolean }

export const PENDING_BADGE = { label: 'Pending', tone: 'warning' } as const

/** Saves now, or queues when offline. A refusal is thrown, so a form shows it by its field. */
export function useSaveEdit(): (edit: Edit) => Promise<{ id: string; queued: boolean }> {
  const dispatch = useAppDispatch()
  return async (edit) => {
    const outcome = await dispatch(submitEdit(edit))
    if (outcome === 'queued') toast.pending('Saved here until it can be sent')
    else if (outcome.error) throw Object.assign(new Error(), outcome.error)
    return { id: edit.id, queued: outcome === 'queued' }
  }
}

/** A list with the queued edits laid over it, and queued creates that belong in it on top. */
export function usePendingItems<Item extends { id: string }>(
  table: EditableTable,
  items: readonly Item[],
  belongs: (created: Item) => boolean = () => true
): Pending<Item>[] {
  const edits = useAppSelector(selectWaitingEdits).filter((edit) => edit.table === table)
  const created = edits
    .filter(({ action, id }) => action === 'create' && !items.some((item) => item.id === id))
    .map(({ id }) => withEdits({ id } as Item, edits))
    .filter(belongs)
    .reverse()
  return [...created, ...items.map((item) => withEdits(item, edits))]
}

/** The same for one record's query. Give the result to `Loaded`. */
export function usePendingRecord<Item extends { id: string }, Query extends { data?: Item }>(
  table: EditableTable,
  id: string,
  query: Query & { data?: Item }
): Omit<Query, 'data'> & { data: Pending<Item> | undefined } {
  const [data] = usePendingItems<Item>(
    table,
    query.data ? [query.data] : [],
    (item) => item.id === id
  )
  return { ...query, data }
}

/** Of a form's parsed fields, those whose text changed, so that an update leaves the rest alone. */
export function pickChanged(fields: object, changes: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => name in changes))
}

function withEdits<Item extends { id: string }>(item: Item, edits: QueuedEdit[]): Pending<Item> {
  return edits
    .filter(({ id }) => id === item.id)
    .reduce<Pending<Item>>(
      (edited, { body, preview }) => ({ ...edited, ...(preview ?? body), pending: true }),
      { ...item, pending: false }
    )
}
