import { act } from '@testing-library/react-native'

/** Requires `jest.useFakeTimers()`. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}
