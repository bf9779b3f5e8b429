import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture } from '@test/document-fixtures'
import { storeProEntitlement } from '@test/pro-fixtures'
import { storeSettings } from '@test/settings-fixtures'
import { waitFor } from '@testing-library/react-native'
import { millisecondsInHour } from 'date-fns/constants'

import { createFreeEntitlement } from '@/domain/entitlement'

import { createStores } from './create-stores'
import { startReminderSync, syncReminders } from './reminder-sync'

/** Starts the sync for one document, and waits until its 3 reminders are pending. */
async function startWithReminders() {
  const services = await createTestServices()
  services.notifications.permission.state.setState({ status: 'granted' })
  storeProEntitlement(services)
  storeSettings(services, { remindersEnabled: true })
  const { id } = storeDocumentFixture(services, { expiryDate: '2027-04-08' })
  const stores = createStores(services)
  const getPending = () => services.notifications.state.getState().pending
  startReminderSync(services, stores)
  await waitFor(() => expect(getPending()).toHaveLength(3))
  return { services, stores, id, getPending }
}

describe('reminder sync', () => {
  it('changes nothing on a second run', async () => {
    const { services, stores, getPending } = await startWithReminders()
    const pendingBefore = getPending()

    await syncReminders(services, stores)

    expect(getPending()).toBe(pendingBefore)
  })

  it('puts no title, name or number in a notification', async () => {
    const { getPending } = await startWithReminders()

    expect(JSON.stringify(getPending())).not.toMatch(/National ID|Alex|X12345678/)
  })

  it('reschedules when expiryDate is edited', async () => {
    const { stores, id, getPending } = await startWithReminders()

    stores.documentStore.getState().updateDocument(id, { expiryDate: '2027-01-10' })

    await waitFor(() => expect(getPending()).toMatchObject([{ fireAt: new Date(2027, 0, 10, 9) }]))
  })

  it('replaces a reminder scheduled in another time zone on the next foreground', async () => {
    const { services, getPending } = await startWithReminders()
    const expected = getPending()
    const pending = expected.map(notification => {
      const fireAt = new Date(+notification.fireAt + millisecondsInHour)
      return { ...notification, fireAt, id: notification.id.replace(/\d+$/, `${+fireAt}`) }
    })
    services.notifications.state.setState({ pending })

    services.appState.state.setState({ status: 'active' })

    await waitFor(() => expect(getPending()).toEqual(expected))
  })

  it('cancels when the document is deleted', async () => {
    const { stores, id, getPending } = await startWithReminders()

    stores.documentStore.getState().deleteDocument(id)

    await waitFor(() => expect(getPending()).toEqual([]))
  })

  it('cancels when reminders are turned off', async () => {
    const { stores, getPending } = await startWithReminders()

    stores.settingsStore.getState().updateSettings({ remindersEnabled: false })

    await waitFor(() => expect(getPending()).toEqual([]))
  })

  it('cancels when Pro ends', async () => {
    const { stores, getPending } = await startWithReminders()

    stores.entitlementStore.getState().applyEntitlement(createFreeEntitlement(new Date()))

    await waitFor(() => expect(getPending()).toEqual([]))
  })
})
