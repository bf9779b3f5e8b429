import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'

import { Text } from './Text'

const SELECTED_SEGMENT_STYLE = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' }

interface SegmentedControlProps<Value> {
  /** Read by screen readers, and not shown. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
  className?: string
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className={clsx('flex-row rounded-control bg-fill', className)}
    >
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className='min-h-11 flex-1 p-[3px] active:opacity-60'
          >
            <View
              className={clsx('grow justify-center rounded-[11px] px-1', isSelected && 'bg-raised')}
              style={isSelected ? SELECTED_SEGMENT_STYLE : undefined}
            >
              <Text
                variant='label'
                color={isSelected ? 'foreground' : 'muted'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                className='text-center'
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
