import { createStore } from 'zustand/vanilla'

import type { Clock } from '@/services/clock'

import type { Fake } from './fake'

export type FakeClock = Fake<Clock, { offsetMs: number }> & {
  /** A negative `durationMs` moves the clock backwards. */
  advanceTime(durationMs: number): void
  setTime(time: Date): void
}

/** Runs at the real rate, at an adjustable offset from the real time. */
export function createFakeClock(): FakeClock {
  const state = createStore(() => ({ offsetMs: 0 }))
  return {
    state,
    getNow: () => new Date(Date.now() + state.getState().offsetMs),
    advanceTime: durationMs =>
      state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs })),
    setTime: time => state.setState({ offsetMs: time.getTime() - Date.now() }),
  }
}
