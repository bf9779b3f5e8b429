import type { StoreApi } from 'zustand/vanilla'

/** A service whose `state` is read and set by tests and by the preview's control panel. */
export type Fake<Service, State> = Service & { state: StoreApi<State> }
