import { createStore } from 'zustand/vanilla'

import type { Notifications, ScheduledNotification } from '@/services/notifications'

import type { Fake } from './fake'
import { createFakePermission, type FakePermission } from './fake-permission'

interface FakeNotificationsState {
  pending: ScheduledNotification[]
}

export type FakeNotifications = Fake<Notifications, FakeNotificationsState> & {
  permission: FakePermission
  simulateTap(id: string): void
}

export function createFakeNotifications(): FakeNotifications {
  const state = createStore<FakeNotificationsState>(() => ({ pending: [] }))
  const tapListeners = new Set<(id: string) => void>()
  return {
    state,
    permission: createFakePermission('requestable'),
    getPendingIds: async () => state.getState().pending.map(({ id }) => id),
    scheduleNotification: async notification =>
      state.setState(({ pending }) => ({ pending: [...pending, notification] })),
    cancelNotification: async cancelledId =>
      state.setState(({ pending }) => ({
        pending: pending.filter(({ id }) => id !== cancelledId),
      })),
    onNotificationTap(listener) {
      tapListeners.add(listener)
      return () => tapListeners.delete(listener)
    },
    simulateTap: id => tapListeners.forEach(listener => listener(id)),
  }
}
