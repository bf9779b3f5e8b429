import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useThemeScheme } from '@/theme/ThemeScope'

/** The page background, below the status bar. `ScreenFooter` handles the bottom inset. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const scheme = useThemeScheme()
  return (
    <View className='flex-1 bg-background' style={{ paddingTop: insets.top }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  )
}
