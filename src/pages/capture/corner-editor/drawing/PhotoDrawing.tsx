import { Group, Image, type SamplingOptions, type SkImage } from '@shopify/react-native-skia'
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
      <Image image={image} width={image.width()} height={image.height()} sampling={sampling} />
    </Group>
  )
}
