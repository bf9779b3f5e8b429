import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { FREE_DOCUMENT_LIMIT } from '@/domain/document-limit'
import { PRO_FEATURES, type ProFeature } from '@/domain/pro-features'
import type { PaywallReason } from '@/route-types'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { AppIcon } from '@/ui/AppIcon'
import { Icon } from '@/ui/Icon'
import { ListRow } from '@/ui/ListRow'
import { Text } from '@/ui/Text'

import { FEATURE_ICONS } from '../feature-icons'

/** The safe-area heights at which each part fits while both plans stay visible. */
const MIN_HEIGHTS = { largeTitle: 600, featureSubtitles: 670, appIcon: 730 }

function FeatureRow({
  feature,
  hasSubtitle,
}: {
  feature: ProFeature
  hasSubtitle: boolean
}): ReactNode {
  const { t } = useTranslation()
  const icon = FEATURE_ICONS[feature]
  const title = t(`paywall.features.${feature}.title`)
  const subtitle = t(`paywall.features.${feature}.subtitle`, { limit: FREE_DOCUMENT_LIMIT })

  if (hasSubtitle) return <ListRow icon={icon} tone='primary' title={title} subtitle={subtitle} />
  return (
    <View className='flex-row items-center gap-3 py-px'>
      <Icon icon={icon} color='primary' size={20} />
      <Text variant='label' className='shrink'>
        {title}
      </Text>
    </View>
  )
}

interface ProOverviewProps {
  reason: PaywallReason
  /** Omits the app icon, which leaves room for a notice below the plans. */
  isCompact: boolean
}

/** The title, why the paywall opened, and the features. */
export function ProOverview({ reason, isCompact }: ProOverviewProps): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const height = useSafeAreaFrame().height - insets.top - insets.bottom
  const hasSubtitles = height >= MIN_HEIGHTS.featureSubtitles

  return (
    <View className='grow justify-around gap-2'>
      <View className='items-center'>
        {!isCompact && height >= MIN_HEIGHTS.appIcon && (
          <View className='pb-1.5'>
            <AppIcon size={60} />
          </View>
        )}
        <Text
          role='heading'
          variant={height >= MIN_HEIGHTS.largeTitle ? 'display' : 'title'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className='text-center'
        >
          {t('paywall.title')}
        </Text>
        <Text variant='note' color='muted' className='text-center'>
          {t(`paywall.reasons.${reason}`)}
        </Text>
      </View>
      <View className={hasSubtitles ? 'px-2' : 'self-center'}>
        {PRO_FEATURES.map(feature => (
          <FeatureRow key={feature} feature={feature} hasSubtitle={hasSubtitles} />
        ))}
      </View>
    </View>
  )
}
