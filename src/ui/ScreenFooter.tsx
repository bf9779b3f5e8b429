import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { useBottomPadding } from './use-bottom-padding'

/** Holds the screen's primary action, above the safe area. */
export function ScreenFooter({ className, ...viewProps }: Omit<ViewProps, 'style'>): ReactNode {
  const paddingBottom = useBottomPadding()
  return (
    <View
      className={clsx('gap-3 bg-background px-4 pt-3', className)}
      style={{ paddingBottom }}
      {...viewProps}
    />
  )
}
