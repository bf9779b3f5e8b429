import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { type ReactNode, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import type { RootNavigation } from '@/route-types'
import type { BannerAd } from '@/services/ads'
import { useServices } from '@/services/services-context'
import { useIsPro, useRecordError } from '@/store/stores-context'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { AppIcon } from '@/ui/AppIcon'
import { Badge } from '@/ui/Badge'
import { Text } from '@/ui/Text'

/** Requests a banner each time the screen gains focus. Returns null for a Pro user. */
function useBannerAd(): BannerAd | null {
  const { ads } = useServices()
  const isPro = useIsPro()
  const recordError = useRecordError()
  const [banner, setBanner] = useState<BannerAd | null>(null)

  useFocusEffect(
    useCallback(() => {
      if (!isPro) ads.showBanner().then(setBanner, error => recordError('showBanner', error))
    }, [ads, isPro, recordError]),
  )
  return isPro ? null : banner
}

export function AdBanner(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootNavigation>()
  const banner = useBannerAd()

  if (!banner) return null
  return (
    <Pressable
      role='button'
      onPress={() => navigation.navigate('Paywall', { reason: 'ad' })}
      className='min-h-[52px] flex-row items-center gap-3 border-t border-border bg-surface px-4 py-1.5 active:opacity-70'
    >
      <AppIcon size={32} />
      <Text
        variant='caption'
        color='muted'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className='flex-1'
      >
        <Text variant='captionStrong' maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('paywall.title')}
        </Text>
        {` · ${t(`ads.banner.${banner.feature}`)}`}
      </Text>
      <Badge label={t('ads.label')} />
    </Pressable>
  )
}
