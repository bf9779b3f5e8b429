import { type ReactNode, useState } from 'react'

import { FieldFrame } from './FieldFrame'
import { TextInput, type TextInputProps } from './TextInput'

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'className'> {
  label: string
  error?: string
}

export function TextField({ label, error, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        className='px-3.5'
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...inputProps}
      />
    </FieldFrame>
  )
}
