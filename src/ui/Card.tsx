import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

/** A flat surface. The caller sets the padding. */
export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return <View className={clsx('rounded-card bg-surface', className)} {...viewProps} />
}
