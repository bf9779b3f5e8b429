import { parseISO } from 'date-fns/parseISO'
import { setHours } from 'date-fns/setHours'
import { subDays } from 'date-fns/subDays'

import type { DocumentType, WalletDocument } from './document'

const OFFSETS_DAYS = [60, 14, 0]
const FIRE_HOUR = 9
/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60
const ID_SEPARATOR = '.'

type ReminderSource = Pick<WalletDocument, 'id' | 'type' | 'expiryDate'>

export interface Reminder {
  /** Also the notification id. It encodes every field, so a changed reminder gets a new id. */
  id: string
  documentType: DocumentType
  offsetDays: number
  fireAt: Date
}

function createReminders({ id: documentId, type, expiryDate }: ReminderSource): Reminder[] {
  if (expiryDate === null) return []
  const expiryDay = parseISO(expiryDate)
  return OFFSETS_DAYS.map(offsetDays => {
    const fireAt = setHours(subDays(expiryDay, offsetDays), FIRE_HOUR)
    const id = [documentId, type, offsetDays, fireAt.getTime()].join(ID_SEPARATOR)
    return { id, documentType: type, offsetDays, fireAt }
  })
}

/** Returns the nearest reminders that fire after `now`, in local time. */
export function getUpcomingReminders(documents: readonly ReminderSource[], now: Date): Reminder[] {
  return documents
    .flatMap(createReminders)
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT)
}

export function isReminderOfDocument(reminderId: string, documentId: string): boolean {
  return reminderId.startsWith(documentId + ID_SEPARATOR)
}
