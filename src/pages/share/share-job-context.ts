import { createContext, use } from 'react'
import { type StoreApi, useStore } from 'zustand'

import type { ShareJobState } from '@/store/share-job-store'

export const ShareJobContext = createContext<StoreApi<ShareJobState> | null>(null)

export function useShareJob<Value>(selector: (state: ShareJobState) => Value): Value {
  const store = use(ShareJobContext)
  if (!store) throw new Error('useShareJob requires a ShareJobContext provider')
  return useStore(store, selector)
}
