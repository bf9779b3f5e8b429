import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, Pressable, ScrollView, View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { getDocumentSides, type WalletDocument } from '@/domain/document'
import type { Dated } from '@/domain/document-order'
import { getDurationUntilExpiry, getExpiryStatus } from '@/domain/expiry'
import { formatExpiry } from '@/localization/format-expiry'
import { SideThumbnail } from '@/pages/components/SideThumbnail'
import { MAX_FONT_SCALE } from '@/theme/typography'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'

import { SectionHeader } from './SectionHeader'

const MIN_TILE_WIDTH = 138
const THUMBNAIL_SIZE = { width: 51, height: 32 }

interface ExpiryTileProps {
  document: Dated<WalletDocument>
  today: string
  onOpen(documentId: string): void
}

function ExpiryTile({ document, today, onOpen }: ExpiryTileProps): ReactNode {
  const { t } = useTranslation()
  const { id, title, expiryDate } = document
  const [front] = getDocumentSides(document)
  const { unit, count } = getDurationUntilExpiry(expiryDate, today)
  const isExpiring = getExpiryStatus(expiryDate, today) === 'expiring'
  return (
    <Pressable
      role='button'
      aria-label={`${formatExpiry(expiryDate, today)}: ${title}`}
      onPress={() => onOpen(id)}
      className={clsx(
        'grow rounded-[20px] p-3 active:opacity-70',
        isExpiring ? 'bg-warning-subtle' : 'bg-surface',
      )}
      style={{ width: MIN_TILE_WIDTH * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE) }}
    >
      <View className='flex-row items-center justify-between pb-1.5'>
        <SideThumbnail side={front} maxSize={THUMBNAIL_SIZE} />
        {isExpiring && <Icon icon={ClockCountdownIcon} color='warning' weight='bold' />}
      </View>
      <Text variant='title' color={isExpiring ? 'warning' : 'foreground'}>
        {t(`wallet.duration.${unit}`, { count })}
      </Text>
      <Text variant='caption' color='muted' numberOfLines={1}>
        {title}
      </Text>
    </Pressable>
  )
}

interface ExpiringNextProps extends Omit<ExpiryTileProps, 'document'> {
  documents: readonly Dated<WalletDocument>[]
}

export function ExpiringNext({ documents, today, onOpen }: ExpiringNextProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className='gap-2.5 pb-1'>
      <SectionHeader title={t('wallet.expiringNext')} />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps='handled'
        className='-mx-4'
        contentContainerClassName='grow gap-2 px-4'
      >
        {documents.map(document => (
          <ExpiryTile key={document.id} document={document} today={today} onOpen={onOpen} />
        ))}
      </ScrollView>
    </View>
  )
}
