import type { FakeServices } from '@dev/fakes/create-fake-services'
import { configure, render } from '@testing-library/react-native'

import { App } from '@/App'

// Image processing runs for real, which takes seconds on a loaded machine.
configure({ asyncUtilTimeout: 20_000 })

/** Starts the real app. Unmounting it and calling this again simulates a restart. */
export function renderApp(services: FakeServices) {
  // The app runs on real timers, so updates outside act() are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  return render(<App services={services} />)
}
