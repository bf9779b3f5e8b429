import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useRef } from 'react'

/** Returns the ref for a list that scrolls to its top whenever `query` changes. */
export function useScrollReset<Item>(query: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null)
  useEffect(() => listRef.current?.scrollToTop(), [query])
  return listRef
}
