import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { CardholderIcon } from 'phosphor-react-native/src/icons/Cardholder'
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'

const TABS = [
  { name: 'Wallet', icon: CardholderIcon },
  { name: 'Settings', icon: GearSixIcon },
] as const

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      role='tablist'
      className='flex-row justify-center border-t border-border bg-surface'
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name
        const color = isSelected ? 'primary' : 'muted'
        return (
          <Pressable
            key={name}
            role='tab'
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className='w-36 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60'
          >
            <View
              className={clsx(
                'h-8 w-[60px] items-center justify-center rounded-2xl',
                isSelected ? 'bg-primary-subtle' : 'bg-surface',
              )}
            >
              <Icon icon={icon} color={color} weight={isSelected ? 'fill' : 'regular'} />
            </View>
            <Text variant='badge' color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
