import { getUpcomingReminders, type Reminder } from '@/domain/reminders'
import { i18n } from '@/localization/i18n'
import { subscribeToForeground } from '@/services/app-state'
import type { ScheduledNotification } from '@/services/notifications'
import type { Services } from '@/services/services'
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe'

import type { Stores } from './create-stores'

function createNotification({
  id,
  documentType,
  offsetDays,
  fireAt,
}: Reminder): ScheduledNotification {
  const title = i18n.t('reminders.title', {
    count: offsetDays,
    documentType: i18n.t(`reminders.documentTypes.${documentType}`),
  })
  return { id, title, body: i18n.t('reminders.body'), fireAt }
}

async function getExpectedReminders(
  { clock, notifications }: Services,
  stores: Stores,
): Promise<Reminder[]> {
  const isEnabled =
    stores.entitlementStore.getState().isPro &&
    stores.settingsStore.getState().settings.remindersEnabled &&
    (await notifications.permission.getPermissionStatus()) === 'granted'
  return isEnabled
    ? getUpcomingReminders(stores.documentStore.getState().documents, clock.getNow())
    : []
}

/** Makes the pending notifications equal to the expected reminders. Idempotent. */
export async function syncReminders(services: Services, stores: Stores): Promise<void> {
  const { notifications } = services
  const pendingIds = await notifications.getPendingIds()
  const expectedReminders = await getExpectedReminders(services, stores)
  const expectedIds = expectedReminders.map(({ id }) => id)

  for (const id of pendingIds) {
    if (!expectedIds.includes(id)) await notifications.cancelNotification(id)
  }
  for (const reminder of expectedReminders) {
    if (!pendingIds.includes(reminder.id))
      await notifications.scheduleNotification(createNotification(reminder))
  }
}

/** Runs `syncReminders` now, after each change and on each return to the foreground, in series. */
export function startReminderSync(services: Services, stores: Stores): Unsubscribe {
  let lastSync = Promise.resolve()
  function enqueueSync(): void {
    lastSync = lastSync
      .then(() => syncReminders(services, stores))
      .catch(error => stores.diagnosticsStore.getState().recordError('syncReminders', error))
  }

  enqueueSync()
  return combineSubscriptions(
    stores.documentStore.subscribe(enqueueSync),
    stores.entitlementStore.subscribe(enqueueSync),
    stores.settingsStore.subscribe(enqueueSync),
    subscribeToForeground(services.appState, enqueueSync),
  )
}
