import { registerRootComponent } from 'expo'
import * as SplashScreen from 'expo-splash-screen'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import type { Services } from '@/services/services'

import { App } from './App'

/** Starts the app on a phone. */
export function registerApp(services: Services): void {
  // `App` hides the splash screen once the fonts have loaded.
  void SplashScreen.preventAutoHideAsync()
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ))
}
