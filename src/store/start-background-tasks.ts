import type { Services } from '@/services/services'
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe'

import type { Stores } from './create-stores'
import { startEntitlementSync } from './entitlement-sync'
import { startExportCleanup } from './export-cleanup'
import { startReminderSync } from './reminder-sync'

/** Starts the work that belongs to no screen. */
export function startBackgroundTasks(services: Services, stores: Stores): Unsubscribe {
  return combineSubscriptions(
    services.appState.onStatusChange(stores.lockStore.getState().handleAppStatusChange),
    startEntitlementSync(services, stores),
    startExportCleanup(services, stores),
    startReminderSync(services, stores),
  )
}
