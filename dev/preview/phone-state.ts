import type { FakeServices } from '@dev/fakes/create-fake-services'
import { get, set } from 'idb-keyval'
import type { StoreApi } from 'zustand/vanilla'

import { addSampleDocuments, SAMPLE_WALLETS, type SampleWallet } from './sample-wallet'

const INSTALLED_KEY = 'isInstalled'

type PersistentState = Pick<StoreApi<object>, 'getState' | 'subscribe'> & {
  setState(state: object): void
}

function getPersistentStates(services: FakeServices): [string, PersistentState][] {
  return [
    ['keyValueStorage', services.keyValueStorage.state],
    ['imageFiles', services.imageFiles.state],
    ['storeAccount', services.billing.account.state],
    ['clock', services.clock.state],
  ]
}

/** Reloads the page as a new installation that holds `wallet`. */
export function reinstallApp(wallet: SampleWallet): void {
  location.search = `?wallet=${wallet}`
}

/** Simulates a cold start. */
export async function restartApp(): Promise<void> {
  // IndexedDB runs transactions in order, so this read completes after all pending writes.
  await get(INSTALLED_KEY)
  location.reload()
}

/** Loads the fakes' state from IndexedDB, or installs a sample wallet, and saves later changes. */
export async function restorePhoneState(services: FakeServices): Promise<void> {
  const states = getPersistentStates(services)
  const walletParameter = new URLSearchParams(location.search).get('wallet')
  const requestedWallet = SAMPLE_WALLETS.find(wallet => wallet === walletParameter)
  history.replaceState(null, '', location.pathname)

  if (!requestedWallet && (await get(INSTALLED_KEY))) {
    for (const [key, state] of states) state.setState((await get(key)) ?? {})
  } else {
    await addSampleDocuments(services, requestedWallet ?? 'small')
  }

  for (const [key, state] of states) {
    await set(key, state.getState())
    state.subscribe(() => void set(key, state.getState()))
  }
  await set(INSTALLED_KEY, true)
}
