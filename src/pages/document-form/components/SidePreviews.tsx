import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import type { SideLayout, SideName } from '@/domain/document-format'
import { SCREEN_PADDING } from '@/theme/dimensions'
import { SideImage } from '@/ui/SideImage'

const GAP = 12
const MAX_HEIGHT = 136

export interface SidePreview {
  name: SideName
  uri: string | null
  layout: SideLayout
}

export function SidePreviews({ sides }: { sides: readonly SidePreview[] }): ReactNode {
  const { t } = useTranslation()
  const rowWidth = useSafeAreaFrame().width - 2 * SCREEN_PADDING
  const maxWidth = (rowWidth - GAP * (sides.length - 1)) / sides.length
  return (
    <View className='flex-row items-center justify-center' style={{ gap: GAP }}>
      {sides.map(({ name, uri, layout }) => (
        <SideImage
          key={name}
          uri={uri}
          layout={layout}
          maxSize={{ width: maxWidth, height: MAX_HEIGHT }}
          label={t(`common.sideTitles.${name}`)}
        />
      ))}
    </View>
  )
}
