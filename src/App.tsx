import '@/localization/i18n'
import '@/theme/global.css'

import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect, useState } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { RewardedAdHost } from '@/pages/ads/RewardedAdHost'
import { ErrorBoundary } from '@/pages/crash/ErrorBoundary'
import { LockGate } from '@/pages/lock/LockGate'
import type { Services } from '@/services/services'
import { ServicesContext } from '@/services/services-context'
import { createStores } from '@/store/create-stores'
import { startBackgroundTasks } from '@/store/start-background-tasks'
import { StoresContext, useRecordError, useSettingsStore } from '@/store/stores-context'
import { FONT_ASSETS } from '@/theme/font-assets'
import { ThemeScope } from '@/theme/ThemeScope'
import { SheetProvider } from '@/ui/SheetProvider'
import { ToastHost } from '@/ui/Toast'

import { Routes } from './routes'

function AppContent(): ReactNode {
  const recordError = useRecordError()
  const appearance = useSettingsStore(state => state.settings.appearance)
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  useEffect(() => SplashScreen.hide(), [])

  return (
    <ThemeScope scheme={appearance === 'system' ? systemScheme : appearance}>
      <LockGate>
        <ErrorBoundary onError={error => recordError('render', error)}>
          <RewardedAdHost>
            <SheetProvider>
              <Routes />
            </SheetProvider>
          </RewardedAdHost>
          <ToastHost />
        </ErrorBoundary>
      </LockGate>
    </ThemeScope>
  )
}

/** The whole app. The entry point supplies the services and the safe-area insets. */
export function App({ services }: { services: Services }): ReactNode {
  const [stores] = useState(() => createStores(services))
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS)
  useEffect(() => startBackgroundTasks(services, stores), [services, stores])

  if (!hasLoadedFonts && !fontError) return null
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AppContent />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  )
}
