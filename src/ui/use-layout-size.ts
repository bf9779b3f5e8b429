import { useCallback, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import type { Size } from '@/domain/geometry'

/** Returns a view's size, null before its first layout, and the `onLayout` handler to give it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null)
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout
    // A hidden view reports a size of zero; it keeps its last size.
    if (width === 0 || height === 0) return
    setSize(previous =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    )
  }, [])
  return [size, handleLayout]
}
