import { Image } from 'expo-image'
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getCornerRadius, getSideSizeMm, type SideLayout } from '@/domain/document-format'
import { fitRect, type Size } from '@/domain/geometry'

import { Icon } from './Icon'

const MAX_PLACEHOLDER_ICON_SIZE = 40

interface SideImageProps {
  /** Null shows the placeholder, as does an image that fails to load. */
  uri: string | null
  layout: SideLayout
  /** The side is drawn as large as fits in this size, at its true aspect ratio. */
  maxSize: Size
  /** Omit it for a decorative thumbnail. */
  label?: string
  /** Decodes the image at its displayed size instead of its full size. */
  isThumbnail?: boolean
  onError?(): void
}

/** One side of a document, with the rounded corners of a real card. */
export function SideImage({
  uri,
  layout,
  maxSize,
  label,
  isThumbnail = false,
  onError,
}: SideImageProps): ReactNode {
  const { t } = useTranslation()
  const [failedUri, setFailedUri] = useState<string | null>(null)
  const { width, height } = fitRect(getSideSizeMm(layout), maxSize)
  const borderRadius = getCornerRadius({ width, height })
  const isAvailable = uri !== null && uri !== failedUri

  return (
    <View
      role='img'
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={isAvailable ? label : t('common.imageUnavailable')}
      className='items-center justify-center overflow-hidden bg-fill'
      style={{ width, height, borderRadius }}
    >
      {isAvailable ? (
        <Image
          source={{ uri }}
          accessibilityLabel=''
          // The default policy would copy the scan into the disk cache.
          cachePolicy='memory'
          recyclingKey={uri}
          // expo-image never downscales with 'fill'.
          contentFit={isThumbnail ? 'cover' : 'fill'}
          enforceEarlyResizing={isThumbnail}
          style={StyleSheet.absoluteFill}
          onError={() => {
            setFailedUri(uri)
            onError?.()
          }}
        />
      ) : (
        <Icon
          icon={ImageBrokenIcon}
          color='muted'
          size={Math.min(height / 2.5, MAX_PLACEHOLDER_ICON_SIZE)}
        />
      )}
      <View className='absolute inset-0 border border-foreground/10' style={{ borderRadius }} />
    </View>
  )
}
