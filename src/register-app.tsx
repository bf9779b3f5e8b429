import { registerRootComponent } from 'expo'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import type { Services } from '@/services/services'

import { App } from './App'

/** Starts the app on a phone. */
export function registerApp(services: Services): void {
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ))
}
