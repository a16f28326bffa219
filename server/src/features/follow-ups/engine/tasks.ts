import type { TaskProblem } from '@crm/core/shapes/task'
import { addStep, callOff, isChase, type Docket, type FollowUp, type Task } from './docket.ts'

export function openTask(
  docket: Docket,
  details: Pick<Task, 'kind' | 'summary'> & Partial<Task>
): Task {
  const task: Task = {
    businessId: docket.business.id,
    id: docket.newId(),
    createdAt: docket.now,
    contactId: docket.contact?.id ?? null,
    urgent: false,
    note: null,
    problem: null,
    problemNote: null,
    followUpId: null,
    callId: null,
    appointmentId: null,
    conversationId: null,
    status: 'open',
    ringAt: null,
    ringRounds: 0,
    ownerId: null,
    ...details,
  }
  docket.tasks.push(task)
  return task
}

export function openTasks(docket: Docket): Task[] {
  return docket.tasks.filter(({ status }) => status === 'open')
}

/** What it asked for has happened. A follow-up that still needs a person gets a task of its own. */
export function settleTasks(docket: Docket, isSettled: (task: Task) => boolean): void {
  for (const task of openTasks(docket).filter(isSettled)) close(task, 'done')
}

/** A message stays until a person has seen to it, but they should know what has happened since. */
export function noteOnMessages(docket: Docket, note: string): void {
  for (const task of openTasks(docket))
    if (task.kind === 'message' && !task.urgent) task.note = note
}

/** A member's word closes the task together with the follow-ups that it stands for. */
export function closeTask(
  docket: Docket,
  task: Task,
  status: 'done' | 'dismissed',
  memberName: string
): void {
  if (task.status !== 'open') return
  const note = `${memberName} ${status === 'done' ? 'marked it done' : 'dismissed it'}.`
  for (const followUp of docket.followUps.filter((each) => belongsTo(each, task))) {
    const endsWithTask = followUp.needsPerson || (status === 'done' && isChase(followUp))
    if (endsWithTask) callOff(docket, followUp, status === 'done' ? 'handled' : 'dismissed', note)
    release(docket, followUp, note)
  }
  close(task, status)
}

/** It no longer needs a person. What happened to it stays on record. */
export function release(docket: Docket, followUp: FollowUp, why: string): void {
  if (!followUp.needsPerson) return
  followUp.needsPerson = false
  addStep(docket, followUp, why)
}

/**
 * Ends every decision: each follow-up that needs a person is on an open task, shared with whatever
 * else its call or appointment left to do, and no task shows a problem that is over.
 */
export function reconcileTasks(docket: Docket): void {
  const troubled = docket.followUps.filter(({ needsPerson }) => needsPerson)
  for (const followUp of troubled) {
    if (openTasks(docket).some((task) => belongsTo(followUp, task))) continue
    openTask(docket, {
      kind: 'follow_up',
      summary: followUp.reason,
      followUpId: followUp.id,
      callId: followUp.sourceType === 'call' ? followUp.sourceId : null,
      appointmentId: followUp.appointmentId,
    })
  }
  for (const task of openTasks(docket)) {
    const followUp = troubled.find((each) => belongsTo(each, task))
    if (!followUp && task.kind === 'follow_up') {
      close(task, 'done')
      continue
    }
    task.followUpId = followUp?.id ?? null
    task.problem = followUp ? problemOf(followUp) : null
    task.problemNote = followUp?.note ?? null
  }
}

export function belongsTo({ id, sourceId }: FollowUp, task: Task): boolean {
  const sharesSource = sourceId !== null && [task.callId, task.appointmentId].includes(sourceId)
  return sharesSource || task.followUpId === id
}

function problemOf({ channel, result }: FollowUp): TaskProblem {
  if (result === 'unreached' || result === 'unconfirmed') return result
  return channel === 'call' ? 'yours_to_call' : 'unsent'
}

function close(task: Task, status: 'done' | 'dismissed'): void {
  task.status = status
  task.ringAt = null
}
