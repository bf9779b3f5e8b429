import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { RootNavigation } from '@/route-types'
import type { Product } from '@/services/billing'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Button } from '@/ui/Button'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { Text } from '@/ui/Text'

import { getPlanText } from '../plan-text'

interface PaywallFooterProps {
  /** The selected product. Undefined until the products have loaded. */
  product: Product | undefined
  hasLoadFailed: boolean
  isBusy: boolean
  onPurchase(product: Product): void
  onReload(): void
}

function PrimaryButton({
  product,
  hasLoadFailed,
  isBusy,
  onPurchase,
  onReload,
}: PaywallFooterProps): ReactNode {
  const { t } = useTranslation()

  function getLabel(): string {
    if (isBusy) return t('paywall.waitingForStore')
    if (product) return getPlanText(product, t).action
    return hasLoadFailed ? t('common.tryAgain') : t('paywall.loadingPlans')
  }

  return (
    <Button
      label={getLabel()}
      isLoading={isBusy || (!product && !hasLoadFailed)}
      onPress={() => (product ? onPurchase(product) : onReload())}
    />
  )
}

function LegalLink({
  label,
  routeName,
}: {
  label: string
  routeName: 'Terms' | 'Privacy'
}): ReactNode {
  const navigation = useNavigation<RootNavigation>()
  return (
    <Pressable
      role='link'
      onPress={() => navigation.navigate(routeName)}
      className='min-h-11 px-3 pt-1.5 active:opacity-60'
    >
      <Text
        variant='caption'
        color='muted'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className='underline'
      >
        {label}
      </Text>
    </Pressable>
  )
}

export function PaywallFooter(props: PaywallFooterProps): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenFooter>
      <PrimaryButton {...props} />
      <View className='-mb-4'>
        <Text
          variant='caption'
          color='muted'
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className='min-h-[18px] text-center'
        >
          {props.product && getPlanText(props.product, t).terms}
        </Text>
        <View className='flex-row justify-center'>
          <LegalLink label={t('paywall.terms')} routeName='Terms' />
          <LegalLink label={t('paywall.privacy')} routeName='Privacy' />
        </View>
      </View>
    </ScreenFooter>
  )
}
