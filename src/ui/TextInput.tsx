import type { ReactNode, Ref } from 'react'
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { usePalette, useThemeScheme } from '@/theme/ThemeScope'
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography'

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>
}

/** A themed input with no box of its own. It fills the remaining width of a row. */
export function TextInput({ className, ...inputProps }: TextInputProps): ReactNode {
  const palette = usePalette()
  const scheme = useThemeScheme()
  // No lineHeight: iOS then misaligns the text of a single-line input.
  const { fontFamily, fontSize } = TEXT_STYLES.body
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      keyboardAppearance={scheme}
      className={clsx('min-w-0 flex-1 self-stretch py-3', className)}
      style={{ fontFamily, fontSize, color: palette.foreground }}
      {...inputProps}
    />
  )
}
