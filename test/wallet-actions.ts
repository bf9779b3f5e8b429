import { screen } from '@testing-library/react-native'

import { createTestServices } from './create-test-services'
import { storeDocumentFixture } from './document-fixtures'
import { renderApp } from './render-app'
import { enterText, pressButton } from './user-actions'

const ROW_NAME_PATTERN = /^(.+?), (ID card|Passport)/

/** Starts the app with one stored document for each of `fixtures`. */
export async function openWallet(...fixtures) {
  const services = await createTestServices()
  for (const fixture of fixtures) storeDocumentFixture(services, fixture)
  await renderApp(services)
  return services
}

/** Starts the app with one stored document, and opens it. */
export async function openDocument(fixture = {}) {
  const services = await openWallet(fixture)
  await pressButton(ROW_NAME_PATTERN)
  return services
}

export function searchWallet(query: string) {
  return enterText('Search title, name or number', query)
}

/** Returns the titles of the listed ID cards and passports, in order. */
export function getListedTitles() {
  return screen
    .queryAllByRole('button', { name: ROW_NAME_PATTERN })
    .map(row => row.props.accessibilityLabel.match(ROW_NAME_PATTERN)[1])
}
