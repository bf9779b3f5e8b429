import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { DocumentSide } from '@/domain/document'
import { getSideSizeMm, type SideName } from '@/domain/document-format'
import { fitRect, type Size } from '@/domain/geometry'
import { useSideUri } from '@/pages/use-side-uri'
import { Button } from '@/ui/Button'
import { Icon } from '@/ui/Icon'
import { SideImage } from '@/ui/SideImage'
import { Text } from '@/ui/Text'

interface SidePageProps {
  side: DocumentSide
  maxSize: Size
  onOpen(side: SideName): void
  onScan(side: SideName): void
}

/** One side, or a placeholder that offers a rescan when its file is missing or corrupt. */
export function SidePage({ side, maxSize, onOpen, onScan }: SidePageProps): ReactNode {
  const { t } = useTranslation()
  const uri = useSideUri(side)
  const [hasLoadFailed, setHasLoadFailed] = useState(false)

  if (uri === null || hasLoadFailed) {
    return (
      <View
        className='items-center justify-center gap-3 rounded-control border border-border bg-fill p-4'
        style={{ width: maxSize.width, minHeight: fitRect(getSideSizeMm(side), maxSize).height }}
      >
        <Icon icon={ImageBrokenIcon} color='muted' size={40} />
        <Text color='muted' className='text-center'>
          {t('documentView.imageUnavailable')}
        </Text>
        <Button
          label={t(`documentView.actions.rescan.${side.name}`)}
          size='small'
          onPress={() => onScan(side.name)}
        />
      </View>
    )
  }
  return (
    <Pressable
      role='button'
      aria-label={t(`documentView.viewSide.${side.name}`)}
      onPress={() => onOpen(side.name)}
      className='active:opacity-90'
    >
      <SideImage uri={uri} layout={side} maxSize={maxSize} onError={() => setHasLoadFailed(true)} />
    </Pressable>
  )
}
