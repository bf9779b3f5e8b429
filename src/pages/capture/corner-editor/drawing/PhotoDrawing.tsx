import {
  Group,
  ImageShader,
  Rect,
  type SamplingOptions,
  type SkImage,
} from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated'

import type { PhotoTransform } from '@/domain/photo-transform'

interface PhotoDrawingProps {
  image: SkImage
  transform: DerivedValue<PhotoTransform>
  sampling: SamplingOptions
}

export function PhotoDrawing({ image, transform, sampling }: PhotoDrawingProps): ReactNode {
  const groupTransform = useDerivedValue(() => {
    const { photoX, photoY, viewX, viewY, scale, angleRadians } = transform.get()
    return [
      { translateX: viewX },
      { translateY: viewY },
      { rotate: angleRadians },
      { scale },
      { translateX: -photoX },
      { translateY: -photoY },
    ]
  })

  return (
    <Group transform={groupTransform}>
      {/* The native `Image` node draws with a strict source rectangle, which disables mipmaps. */}
      <Rect x={0} y={0} width={image.width()} height={image.height()}>
        <ImageShader image={image} tx='clamp' ty='clamp' sampling={sampling} />
      </Rect>
    </Group>
  )
}
