import { addMinutes, inZone } from '@crm/core/time'
import moment from 'moment-timezone'
import type { Heard } from '../understanding/understand.ts'
import type { BookingGoal } from './conversation.ts'
import type { Desk } from './desk.ts'

type Wish = Pick<BookingGoal, 'days' | 'time'>

export const LATER_BY_MIN = 60

export function mentionsTime(heard: Heard): boolean {
  return Boolean(heard.days ?? heard.time) || heard.wantsSoonest
}

/** Folds what was just said about time into the goal, and drops an offer that no longer fits. */
export function takeWish(desk: Desk, goal: BookingGoal, heard: Heard): boolean {
  const { slot } = goal
  if (heard.days ?? heard.time) {
    const isRefusal = heard.answer === 'no'
    if (slot && fits(desk, slot, heard) && !isRefusal) return true
    const offeredDay = slot && inZone(slot, desk.business.timezone).format('YYYY-MM-DD')
    const sameDay = offeredDay ? { from: offeredDay, to: offeredDay } : goal.days
    goal.days = heard.days ?? sameDay
    goal.time = heard.time ?? (isRefusal && !heard.days ? undefined : goal.time)
    goal.notBefore = undefined
  } else if (slot && heard.shift) {
    const offered = inZone(slot, desk.business.timezone)
    goal.days = goal.time = undefined
    goal.notBefore = {
      later: addMinutes(slot, LATER_BY_MIN),
      another_day: offered.add(1, 'day').startOf('day').toDate(),
      earlier: undefined,
    }[heard.shift]
    goal.wantsSoonest = true
  } else if (heard.wantsSoonest && !slot) {
    goal.wantsSoonest = true
  } else {
    return false
  }
  goal.slot = undefined
  return true
}

/** The first slot as wished, or else the nearest one after it. */
export async function findSlotFor(
  desk: Pick<Desk, 'business' | 'now' | 'findSlot'>,
  goal: Pick<BookingGoal, 'days' | 'time' | 'notBefore' | 'moving' | 'refused'>,
  durationMin: number
) {
  const { days, time, notBefore, moving } = goal
  const search = { durationMin, movingId: moving?.id }
  const firstDay = days ? moment.tz(days.from, desk.business.timezone) : undefined
  const from = notBefore ?? firstDay?.toDate() ?? desk.now()
  const isExact = time !== undefined && time.fromMin === time.toMin
  let wished = await desk.findSlot({ ...search, from, between: time })
  if (wished && !isExact && wished.getTime() === goal.refused?.getTime()) {
    wished = await desk.findSlot({
      ...search,
      from: addMinutes(wished, LATER_BY_MIN),
      between: time,
    })
  }
  if (wished && fits(desk, wished, goal)) return wished
  if (wished && !isExact) return wished
  const askedFor = firstDay?.set({ hour: 0, minute: time?.fromMin ?? 0 }).toDate()
  return desk.findSlot({ ...search, from: askedFor ?? from })
}

export function fits(desk: Pick<Desk, 'business'>, slot: Date, { days, time }: Wish): boolean {
  const local = inZone(slot, desk.business.timezone)
  const day = local.format('YYYY-MM-DD')
  const minute = local.hour() * 60 + local.minute()
  const isOnDay = !days || (days.from <= day && day <= days.to)
  return isOnDay && (!time || (time.fromMin <= minute && minute <= time.toMin))
}
