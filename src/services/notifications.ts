import type { Permission } from './permission'
import type { Unsubscribe } from './unsubscribe'

export interface ScheduledNotification {
  id: string
  title: string
  body: string
  fireAt: Date
}

/** Local notifications only. */
export interface Notifications {
  permission: Permission
  getPendingIds(): Promise<string[]>
  scheduleNotification(notification: ScheduledNotification): Promise<void>
  cancelNotification(id: string): Promise<void>
  /** Also reports, once, the tap that launched the app. */
  onNotificationTap(listener: (id: string) => void): Unsubscribe
}
