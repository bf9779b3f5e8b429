import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FEATURE_ICONS } from '@/pages/paywall/feature-icons'
import { AppIcon } from '@/ui/AppIcon'
import { Text } from '@/ui/Text'

import { SHADOW_STYLE } from './artwork-styles'
import { IconDisc } from './IconDisc'
import { Sprite } from './Sprite'

const REMINDERS = [
  { name: 'early', color: 'muted', y: -32, scale: 0.86 },
  { name: 'soon', color: 'warning', y: 37, scale: 0.93 },
  { name: 'today', color: 'danger', y: 111, scale: 1 },
] as const

export function RemindersArtwork(): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Sprite from={{ scale: 0.4, degrees: -60 }} to={{ y: -114, degrees: 10 }} durationMs={900}>
        <IconDisc icon={FEATURE_ICONS.reminders} size={80} />
      </Sprite>
      {REMINDERS.map(({ name, color, y, scale }, index) => (
        <Sprite
          key={name}
          from={{ y: y - 40, scale: 0.7 }}
          to={{ y, scale }}
          delayMs={300 + index * 550}
        >
          <View
            className='w-[288px] flex-row items-center gap-3 rounded-[20px] bg-white p-3'
            style={SHADOW_STYLE}
          >
            <AppIcon size={42} />
            <View>
              <Text variant='label' allowFontScaling={false}>
                {t('ads.artwork.reminderTitle')}
              </Text>
              <Text variant='note' color={color} allowFontScaling={false}>
                {t(`ads.artwork.reminders.${name}`)}
              </Text>
            </View>
          </View>
        </Sprite>
      ))}
    </>
  )
}
