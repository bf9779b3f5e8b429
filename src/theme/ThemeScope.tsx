import { vars } from 'nativewind'
import { createContext, type ReactNode, use } from 'react'
import { View } from 'react-native'

import { type ColorScheme, type Palette, PALETTES } from './colors'

function convertHexToChannels(hexColor: string): string {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' ')
}

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([name, hexColor]) => [
    `--color-${name}`,
    convertHexToChannels(hexColor),
  ])
  return vars(Object.fromEntries(entries))
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
}

const ColorSchemeContext = createContext<ColorScheme>('light')

interface ThemeScopeProps {
  scheme: ColorScheme
  className?: string
  children: ReactNode
}

/** Sets the scheme that colour classes and `usePalette` resolve to for its descendants. */
export function ThemeScope({ scheme, className = 'flex-1', children }: ThemeScopeProps): ReactNode {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  )
}

export function useThemeScheme(): ColorScheme {
  return use(ColorSchemeContext)
}

export function usePalette(): Palette {
  return PALETTES[useThemeScheme()]
}
