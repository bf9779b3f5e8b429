import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { encodeBase64 } from '@/domain/base64'
import type { StampedSide } from '@/imaging/stamped-side'

import { FullResolutionImage } from './FullResolutionImage'

interface StampedImageProps {
  side: StampedSide
  onLoad?(): void
}

/** Fills its parent with the JPEG that is exported. It is shown from memory, without a file. */
export function StampedImage({ side, onLoad }: StampedImageProps): ReactNode {
  const { t } = useTranslation()
  const uri = useMemo(() => `data:image/jpeg;base64,${encodeBase64(side.stampedJpegBytes)}`, [side])
  return (
    <View
      accessible
      role='img'
      aria-label={t(`share.preview.stampedSides.${side.name}`)}
      className='flex-1'
    >
      <FullResolutionImage uri={uri} onLoad={onLoad} />
    </View>
  )
}
