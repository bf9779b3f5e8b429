import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise'
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { getCornerRadius, getSideSizeMm, type SideName } from '@/domain/document-format'
import { fitRect } from '@/domain/geometry'
import type { ConfirmedSide } from '@/store/confirmed-side'
import { SCREEN_PADDING } from '@/theme/dimensions'
import { Icon } from '@/ui/Icon'
import { SideImage } from '@/ui/SideImage'
import { Text } from '@/ui/Text'

const GAP = 12

/** The front beside the back, or beside an empty outline while there is no back. */
export function SideProgress({
  front,
  back,
}: {
  front: ConfirmedSide
  back: ConfirmedSide | null
}): ReactNode {
  const { t } = useTranslation()
  const columnWidth = (useSafeAreaFrame().width - 2 * SCREEN_PADDING - GAP) / 2
  const maxSize = { width: columnWidth, height: columnWidth }
  const { width, height } = fitRect(getSideSizeMm(front.preview.crop), maxSize)

  const renderSide = (name: SideName, side: ConfirmedSide | null): ReactNode => (
    <View className='items-center gap-2'>
      {side ? (
        <SideImage
          uri={side.preview.uris[side.variant]}
          layout={side.preview.crop}
          maxSize={maxSize}
        />
      ) : (
        <View
          className='items-center justify-center border-2 border-dashed border-primary bg-primary-subtle/50'
          style={{ width, height, borderRadius: getCornerRadius({ width, height }) }}
        >
          <Icon icon={ArrowsClockwiseIcon} color='primary' size={32} />
        </View>
      )}
      <View className='flex-row items-center gap-1'>
        {side && <Icon icon={CheckCircleIcon} color='success' size={16} weight='fill' />}
        <Text variant='captionStrong' color={side ? 'muted' : 'primary'}>
          {t(`common.sides.${name}`)}
        </Text>
      </View>
    </View>
  )

  return (
    <View aria-hidden className='flex-row items-end justify-center' style={{ gap: GAP }}>
      {renderSide('front', front)}
      {renderSide('back', back)}
    </View>
  )
}
