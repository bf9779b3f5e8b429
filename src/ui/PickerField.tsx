import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown'
import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { FieldFrame } from './FieldFrame'
import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

interface PickerFieldProps {
  label: string
  /** Null shows `placeholder`. */
  value: string | null
  placeholder?: string
  leadingIcon?: IconComponent
  trailingIcon?: IconComponent
  /** A separate control that replaces `trailingIcon`. */
  action?: ReactNode
  onPress(): void
}

/** A form field that opens a sheet or a system picker. */
export function PickerField({
  label,
  value,
  placeholder = '',
  leadingIcon,
  trailingIcon = CaretDownIcon,
  action,
  onPress,
}: PickerFieldProps): ReactNode {
  const text = value ?? placeholder
  return (
    <FieldFrame label={label}>
      <Pressable
        role='button'
        aria-label={`${label}, ${text}`}
        onPress={() => onPress()}
        className={clsx(
          'flex-1 flex-row items-center gap-2.5 self-stretch py-3 pl-3.5 active:opacity-60',
          !action && 'pr-3.5',
        )}
      >
        {leadingIcon && <Icon icon={leadingIcon} color='primary' />}
        <Text color={value === null ? 'muted' : 'foreground'} numberOfLines={1} className='flex-1'>
          {text}
        </Text>
        {!action && <Icon icon={trailingIcon} color='muted' size={18} />}
      </Pressable>
      {action}
    </FieldFrame>
  )
}
