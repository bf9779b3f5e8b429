import type { FakeServices } from '@dev/fakes/create-fake-services'

import { renderApp } from './render-app'
import { pressButton, pressControl } from './user-actions'

/** Starts the app and opens the paywall from Settings. */
export async function openPaywall(services: FakeServices) {
  await renderApp(services)
  await pressControl('tab', 'Settings')
  await pressButton(/Get Stampfold Pro/)
}
