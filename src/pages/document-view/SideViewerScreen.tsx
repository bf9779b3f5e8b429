import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type DocumentSide, getDocumentSides } from '@/domain/document'
import { DocumentNotFound } from '@/pages/components/DocumentNotFound'
import { useSideUri } from '@/pages/use-side-uri'
import type { RootScreenProps } from '@/route-types'
import { useDocument } from '@/store/stores-context'
import { ThemeScope } from '@/theme/ThemeScope'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { SegmentedControl } from '@/ui/SegmentedControl'
import { SideImage } from '@/ui/SideImage'
import { Text } from '@/ui/Text'
import { useLayoutSize } from '@/ui/use-layout-size'
import { ZoomableView } from '@/ui/ZoomableView'

const IMAGE_MARGIN = 8

function ZoomableSide({ side }: { side: DocumentSide }): ReactNode {
  const { t } = useTranslation()
  const uri = useSideUri(side)
  const [size, handleLayout] = useLayoutSize()
  return (
    <View className='flex-1' onLayout={handleLayout}>
      {size && (
        <ZoomableView key={side.fileName} size={size}>
          <SideImage
            uri={uri}
            layout={side}
            maxSize={{ width: size.width - 2 * IMAGE_MARGIN, height: size.height }}
            label={t(`common.sideTitles.${side.name}`)}
          />
        </ZoomableView>
      )}
    </View>
  )
}

export function SideViewerScreen({ navigation, route }: RootScreenProps<'SideViewer'>): ReactNode {
  const { t } = useTranslation()
  const document = useDocument(route.params.documentId)
  if (!document) return <DocumentNotFound />

  const sides = getDocumentSides(document)
  const selectedSide = sides.find(({ name }) => name === route.params.side) ?? sides[0]
  return (
    <ThemeScope scheme='dark'>
      <Screen>
        <ScreenHeader title={document.title} onClose={navigation.goBack} />
        <ZoomableSide side={selectedSide} />
        <ScreenFooter>
          <Text variant='caption' color='muted' className='text-center'>
            {t('common.zoomHint')}
          </Text>
          {sides.length > 1 && (
            <SegmentedControl
              label={t('documentView.sidePicker')}
              options={sides.map(({ name }) => ({ value: name, label: t(`common.sides.${name}`) }))}
              value={selectedSide.name}
              onChange={side => navigation.setParams({ side })}
            />
          )}
        </ScreenFooter>
      </Screen>
    </ThemeScope>
  )
}
