import type { ReactNode } from 'react'
import { View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { Text } from './Text'

interface FieldFrameProps {
  label: string
  error?: string
  isFocused?: boolean
  className?: string
  children: ReactNode
}

/** The label, box and error message around a form control. */
export function FieldFrame({
  label,
  error,
  isFocused = false,
  className,
  children,
}: FieldFrameProps): ReactNode {
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border'
  return (
    <View className={clsx('gap-1', className)}>
      <Text aria-hidden variant='captionStrong' color='muted' className='px-0.5'>
        {label}
      </Text>
      <View
        className={clsx(
          'min-h-[50px] flex-row items-center rounded-control border bg-surface',
          error ? 'border-danger' : validBorderClassName,
        )}
      >
        {children}
      </View>
      {error !== undefined && (
        <Text role='alert' variant='caption' color='danger' className='px-0.5'>
          {error}
        </Text>
      )}
    </View>
  )
}
