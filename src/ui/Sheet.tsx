import { Portal } from '@gorhom/portal'
import { useNavigation } from '@react-navigation/native'
import { type ReactNode, use, useEffect, useId, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'
import { ThemeScope, useThemeScheme } from '@/theme/ThemeScope'

import { SheetPanel, type SheetProps } from './SheetPanel'
import { RegisterOpenSheetContext } from './SheetProvider'
import { useBackButton } from './use-back-button'

/** Returns true while `isOpen`, and afterwards until the closing animation has ended. */
function useIsMounted(isOpen: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isOpen)
  if (isOpen && !isMounted) setIsMounted(true)

  useEffect(() => {
    if (isOpen || !isMounted) return
    const timer = setTimeout(() => setIsMounted(false), ANIMATION_DURATIONS_MS.long)
    return () => clearTimeout(timer)
  }, [isOpen, isMounted])

  return isMounted
}

/**
 * A detached bottom sheet. Its children render in a portal, so they can use the services, stores
 * and theme, but no navigation hook and no context of the page.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose, title } = props
  const navigation = useNavigation()
  const key = useId()
  const scheme = useThemeScheme()
  const registerOpenSheet = use(RegisterOpenSheetContext)
  const isMounted = useIsMounted(isOpen)
  useBackButton(isOpen, onClose)

  useEffect(() => {
    if (!isOpen) return
    Keyboard.dismiss()
    return registerOpenSheet?.()
  }, [isOpen, registerOpenSheet])

  // A sheet must not stay open above another screen, such as one that a reminder opens.
  useEffect(() => {
    if (isOpen) return navigation.addListener('blur', () => onClose())
  }, [isOpen, navigation, onClose])

  if (!isMounted) return null
  return (
    <Portal>
      <View
        // The portal host renders its children as an array without keys.
        key={key}
        role='dialog'
        aria-label={title}
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'box-only' }]}
      >
        <ThemeScope scheme={scheme}>
          <SheetPanel {...props} />
        </ThemeScope>
      </View>
    </Portal>
  )
}
