import type { SkImage } from '@shopify/react-native-skia'
import { useEffect, useMemo } from 'react'

import { createSkiaImage } from '@/imaging/skia-image'
import type { RgbaImage } from '@/services/card-scanner'

/** A Skia canvas still draws its queued frames after it unmounts. */
const DISPOSE_DELAY_MS = 400

/** Returns a copy of `photo` for drawing, which is valid while the component is mounted. */
export function useSkiaImage(photo: RgbaImage): SkImage {
  const image = useMemo(() => createSkiaImage(photo), [photo])
  useEffect(() => {
    return () => void setTimeout(() => image.dispose(), DISPOSE_DELAY_MS)
  }, [image])
  return image
}
