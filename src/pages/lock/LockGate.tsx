import { type ReactNode, useEffect } from 'react'
import { Keyboard, View } from 'react-native'

import { useServices } from '@/services/services-context'
import { useAppStatus } from '@/services/use-app-status'
import { useIsLockEnabled, useLockStore, useRecordError } from '@/store/stores-context'

import { LockScreen, PrivacyCover } from './LockScreen'

const HIDDEN_STYLE = { opacity: 0, pointerEvents: 'none' } as const

/** Hides `children` while the app is locked or not active. They stay mounted, with their state. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { screenPrivacy } = useServices()
  const recordError = useRecordError()
  const isLockEnabled = useIsLockEnabled()
  const isLocked = useLockStore(state => state.isLocked)
  const appStatus = useAppStatus()
  // Hiding on the way out guarantees that the first frame after a return shows no content.
  const isHidden = isLocked || (isLockEnabled && appStatus !== 'active')

  useEffect(() => {
    screenPrivacy
      .setProtectionEnabled(isLockEnabled)
      .catch(error => recordError('setProtectionEnabled', error))
  }, [isLockEnabled, recordError, screenPrivacy])

  useEffect(() => {
    if (isLocked) Keyboard.dismiss()
  }, [isLocked])

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        className='flex-1'
        style={isHidden ? HIDDEN_STYLE : undefined}
      >
        {children}
      </View>
      {isHidden && (isLocked ? <LockScreen /> : <PrivacyCover />)}
    </>
  )
}
