import * as ExpoNotifications from 'expo-notifications'

import { i18n } from '@/localization/i18n'
import type { Notifications } from '@/services/notifications'
import type { PermissionStatus } from '@/services/permission'

const ANDROID_CHANNEL_ID = 'expiry-reminders'

function convertPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.PermissionResponse): PermissionStatus {
  if (granted) return 'granted'
  return canAskAgain ? 'requestable' : 'denied'
}

/** Idempotent, and a no-op on iOS. Android 13 shows its permission prompt only after this call. */
async function createAndroidChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('reminders.channelName'),
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  })
}

export function createDeviceNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    permission: {
      getPermissionStatus: async () =>
        convertPermission(await ExpoNotifications.getPermissionsAsync()),
      async requestPermission() {
        await createAndroidChannel()
        return convertPermission(await ExpoNotifications.requestPermissionsAsync())
      },
    },

    async getPendingIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync()
      return requests.map(request => request.identifier)
    },

    async scheduleNotification({ id, title, body, fireAt }) {
      await createAndroidChannel()
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: ANDROID_CHANNEL_ID,
        },
      })
    },

    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,

    onNotificationTap(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse()
        listener(response.notification.request.identifier)
      }

      const launchResponse = ExpoNotifications.getLastNotificationResponse()
      if (launchResponse) reportTap(launchResponse)
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap)
      return () => subscription.remove()
    },
  }
}
