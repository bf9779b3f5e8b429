import type { Entitlement } from '@/domain/entitlement'
import { subscribeToForeground } from '@/services/app-state'
import type { Services } from '@/services/services'
import { combineSubscriptions, type Unsubscribe } from '@/services/unsubscribe'

import type { Stores } from './create-stores'

/** Applies the entitlement that the store reports. Only a reachable store can revoke Pro. */
async function refreshEntitlement(
  { billing, network }: Services,
  { entitlementStore }: Stores,
): Promise<void> {
  const previous = entitlementStore.getState()
  const entitlement = await billing.getEntitlement()

  if (previous.isPro && !entitlement.isPro) {
    // An unreachable store answers from a cache that lacks renewals. `getProducts` needs the
    // store's server, so it rejects in that case.
    if (!(await network.isConnected())) return
    await billing.getProducts()
  }

  // A purchase that completed during these requests is newer than their result.
  const current = entitlementStore.getState()
  const isSuperseded = current.isPro && current.entitlement !== previous.entitlement
  if (!isSuperseded) current.applyEntitlement(entitlement)
}

/** Runs `refreshEntitlement` now and on each foreground, and applies the store's own updates. */
export function startEntitlementSync(services: Services, stores: Stores): Unsubscribe {
  function startRefresh(): void {
    // The expiry check comes last: a subscription that renewed while the app was closed must not
    // lapse in between, which would turn off the lock.
    void refreshEntitlement(services, stores)
      .catch(error => stores.diagnosticsStore.getState().recordError('refreshEntitlement', error))
      .then(stores.entitlementStore.getState().checkExpiry)
  }

  function handleEntitlementChange(entitlement: Entitlement): void {
    if (entitlement.isPro) stores.entitlementStore.getState().applyEntitlement(entitlement)
    else startRefresh()
  }

  startRefresh()
  return combineSubscriptions(
    services.billing.onEntitlementChange(handleEntitlementChange),
    subscribeToForeground(services.appState, startRefresh),
  )
}
