import type { FakeServices } from '@dev/fakes/create-fake-services'
import { act, fireEvent, screen } from '@testing-library/react-native'

import type { AppStatus } from '@/services/app-state'

/** Waits for an enabled control with `role` and `name`, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name)
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function setAppStatus(services: FakeServices, status: AppStatus) {
  await act(async () => services.appState.state.setState({ status }))
}

export async function simulateBackground(services: FakeServices, durationMs: number) {
  await setAppStatus(services, 'background')
  services.clock.advanceTime(durationMs)
  await setAppStatus(services, 'active')
}
