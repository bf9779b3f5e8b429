import { type NavigationContainerRef, StackActions } from '@react-navigation/native'
import { useEffect } from 'react'

import { isReminderOfDocument } from '@/domain/reminders'
import type { RootStackParamList } from '@/route-types'
import { useServices } from '@/services/services-context'
import { combineSubscriptions } from '@/services/unsubscribe'
import { useStores } from '@/store/stores-context'

const ROUTES_WITH_UNSAVED_WORK: string[] = [
  'Capture',
  'EditDocument',
  'Share',
] satisfies (keyof RootStackParamList)[]

/** Opens the document of a tapped reminder, and returns to the Wallet after an unlock. */
export function useResumeNavigation(navigation: NavigationContainerRef<RootStackParamList>): void {
  const { notifications } = useServices()
  const { documentStore, lockStore } = useStores()

  useEffect(() => {
    // The tap can arrive before or after the foreground event that locks the app.
    let hasOpenedReminder = false

    function openReminder(reminderId: string): void {
      const document = documentStore
        .getState()
        .documents.find(({ id }) => isReminderOfDocument(reminderId, id))
      if (!document) return
      hasOpenedReminder = true
      navigation.navigate('Document', { documentId: document.id })
    }

    function returnToWallet(): void {
      const routes = navigation.getRootState()?.routes ?? []
      if (hasOpenedReminder || routes.some(({ name }) => ROUTES_WITH_UNSAVED_WORK.includes(name)))
        return
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Wallet' }))
    }

    return combineSubscriptions(
      notifications.onNotificationTap(openReminder),
      lockStore.subscribe((state, previous) => {
        if (previous.isLocked && !state.isLocked) returnToWallet()
        if (!state.isLocked && state.lastBackgroundAt !== null) hasOpenedReminder = false
      }),
    )
  }, [documentStore, lockStore, navigation, notifications])
}
