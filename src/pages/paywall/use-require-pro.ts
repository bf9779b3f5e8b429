import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'

import type { PaywallReason, RootNavigation } from '@/route-types'
import { useStores } from '@/store/stores-context'

/** Returns a function that runs `action` for a Pro user, or after a purchase on the paywall. */
export function useRequirePro(): (reason: PaywallReason, action: () => void) => void {
  const navigation = useNavigation<RootNavigation>()
  const { entitlementStore } = useStores()
  const pendingActionRef = useRef<(() => void) | null>(null)

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const pendingAction = pendingActionRef.current
        pendingActionRef.current = null
        if (entitlementStore.getState().isPro) pendingAction?.()
      }),
    [entitlementStore, navigation],
  )

  return (reason, action) => {
    if (entitlementStore.getState().isPro) return action()
    pendingActionRef.current = action
    navigation.navigate('Paywall', { reason })
  }
}
