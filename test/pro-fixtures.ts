import type { FakeServices } from '@dev/fakes/create-fake-services'
import { act } from '@testing-library/react-native'

import type { ProductId } from '@/domain/entitlement'
import { createEntitlementStore } from '@/store/entitlement-store'

/**
 * Makes the user Pro, in the store account and in the app's cache. The subscription renews in one
 * year. Call it before `renderApp`.
 */
export function storeProEntitlement(services: FakeServices, productId: ProductId = 'pro_yearly') {
  const { account } = services.billing
  account.state.setState({ trialUsed: true })
  account.grantProduct(productId)
  createEntitlementStore(services).getState().applyEntitlement(account.getEntitlement())
}

/** Makes the store report to the running app that Pro has ended. */
export async function endProEntitlement(services: FakeServices) {
  await act(async () => services.billing.account.revokeProduct())
}
