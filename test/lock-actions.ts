import type { FakeServices } from '@dev/fakes/create-fake-services'
import { act, waitFor } from '@testing-library/react-native'

import type { AuthenticationResult } from '@/services/authentication'

import { createTestServices } from './create-test-services'
import { storeDocumentFixture } from './document-fixtures'
import { storeProEntitlement } from './pro-fixtures'
import { renderApp } from './render-app'
import { storeSettings } from './settings-fixtures'

/** Returns the services of a Pro user who has the lock on and one document, "National ID". */
export async function createLockedServices() {
  const services = await createTestServices()
  storeProEntitlement(services)
  storeSettings(services, { lockEnabled: true, hasSeenBackupNotice: true })
  storeDocumentFixture(services)
  return services
}

export async function answerAuthenticationPrompt(
  { authentication }: FakeServices,
  result: AuthenticationResult,
) {
  await waitFor(() => expect(authentication.state.getState().prompt).not.toBeNull())
  await act(async () => authentication.state.getState().prompt?.resolve(result))
}

export async function renderUnlockedApp() {
  const services = await createLockedServices()
  await renderApp(services)
  await answerAuthenticationPrompt(services, 'success')
  return services
}
