import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { getDocumentSides, type WalletDocument } from '@/domain/document'
import { getUnmaskedSuffix, maskDocumentNumber } from '@/domain/document-number'
import { getExpiryStatus } from '@/domain/expiry'
import { formatExpiry } from '@/localization/format-expiry'
import { SideThumbnail } from '@/pages/components/SideThumbnail'
import { Badge } from '@/ui/Badge'
import { Text } from '@/ui/Text'

const THUMBNAIL_TO_SCREEN_WIDTH_RATIO = 0.27
const MAX_THUMBNAIL_HEIGHT = 76

const BADGE_TONES = {
  none: 'neutral',
  valid: 'neutral',
  expiring: 'warning',
  expired: 'danger',
} as const

interface DocumentRowProps {
  document: WalletDocument
  today: string
  onOpen(documentId: string): void
}

export function DocumentRow({ document, today, onOpen }: DocumentRowProps): ReactNode {
  const { t } = useTranslation()
  const thumbnailWidth = Math.round(useSafeAreaFrame().width * THUMBNAIL_TO_SCREEN_WIDTH_RATIO)
  const { id, title, type, number, expiryDate } = document
  const [front] = getDocumentSides(document)
  const typeLabel = t(`documentForm.types.${type}`)
  const numberLabel = number && t('wallet.numberEndingIn', { suffix: getUnmaskedSuffix(number) })
  const expiryLabel = expiryDate && formatExpiry(expiryDate, today)

  return (
    <Pressable
      role='button'
      aria-label={[title, typeLabel, numberLabel, expiryLabel].filter(Boolean).join(', ')}
      onPress={() => onOpen(id)}
      className='mx-4 mb-2 flex-row items-center gap-3 rounded-card bg-surface p-3 active:opacity-70'
    >
      <View className='items-center' style={{ width: thumbnailWidth }}>
        <SideThumbnail
          side={front}
          maxSize={{ width: thumbnailWidth, height: MAX_THUMBNAIL_HEIGHT }}
        />
      </View>
      <View className='flex-1'>
        <Text variant='heading' numberOfLines={2}>
          {title}
        </Text>
        <Text variant='caption' color='muted'>
          {typeLabel}
          {number !== null && ' · '}
          {number !== null && (
            <Text variant='caption' color='muted'>
              {maskDocumentNumber(number)}
            </Text>
          )}
        </Text>
        {expiryLabel !== null && (
          <Badge
            label={expiryLabel}
            tone={BADGE_TONES[getExpiryStatus(expiryDate, today)]}
            className='mt-1 self-start'
          />
        )}
      </View>
    </Pressable>
  )
}
