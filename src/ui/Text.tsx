import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { usePalette } from '@/theme/ThemeScope'
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/theme/typography'

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
}

export function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...textProps
}: TextProps): ReactNode {
  const palette = usePalette()
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  )
}
