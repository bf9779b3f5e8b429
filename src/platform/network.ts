import { configure, refresh } from '@react-native-community/netinfo'

import type { Network } from '@/services/network'

export function createDeviceNetwork(): Network {
  // By default NetInfo probes a Google server to test reachability.
  configure({ reachabilityShouldRun: () => false })
  // `isConnected` is null while the state is unknown, which must not block a purchase.
  return { isConnected: async () => (await refresh()).isConnected !== false }
}
