import { useEffect, useEffectEvent } from 'react'

import { useServices } from '@/services/services-context'

/** While `isEnabled`, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { backButton } = useServices()
  const handlePress = useEffectEvent(onPress)
  useEffect(() => {
    if (isEnabled) return backButton.interceptPress(() => handlePress())
  }, [backButton, isEnabled])
}
