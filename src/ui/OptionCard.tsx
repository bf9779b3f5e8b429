import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { Card } from './Card'

interface OptionCardProps {
  isSelected: boolean
  onPress(): void
  children: ReactNode
  /** Controls inside the card, below the pressable area. */
  footer?: ReactNode
  isDisabled?: boolean
  className?: string
}

/** A radio button in the shape of a card. */
export function OptionCard({
  isSelected,
  onPress,
  children,
  footer,
  isDisabled,
  className,
}: OptionCardProps): ReactNode {
  return (
    <Card className={clsx('border-2', isSelected ? 'border-primary' : 'border-surface', className)}>
      <Pressable
        role='radio'
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onPress()}
        className='grow p-3.5 active:opacity-60'
      >
        {children}
      </Pressable>
      {footer}
    </Card>
  )
}
