import { useIsFocused, useNavigation } from '@react-navigation/native'
import { LinearGradient } from 'expo-linear-gradient'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import type { ProductId } from '@/domain/entitlement'
import type { RootScreenProps } from '@/route-types'
import { useIsPro, useLockStore } from '@/store/stores-context'
import { usePalette } from '@/theme/ThemeScope'
import { Button } from '@/ui/Button'
import { Screen } from '@/ui/Screen'
import { ScreenHeader } from '@/ui/ScreenHeader'

import { OutcomeNotice } from './components/OutcomeNotice'
import { PaywallFooter } from './components/PaywallFooter'
import { PlanList, PlanListSkeleton } from './components/PlanList'
import { ProOverview } from './components/ProOverview'
import { showOutcomeToast } from './store-outcomes'
import { useCheckout } from './use-checkout'
import { useProducts } from './use-products'

const GRADIENT_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, height: '36%' } as const

/** Closes the paywall once the user is Pro, whether by a purchase, a restore or an approval. */
function useCloseWhenPro(): void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isPro = useIsPro()
  // Closing continues the user's action, which must not open a system sheet above the lock.
  const isLocked = useLockStore(state => state.isLocked)
  const shouldClose = isPro && isFocused && !isLocked

  useEffect(() => {
    if (!shouldClose) return
    showOutcomeToast('success')
    navigation.goBack()
  }, [navigation, shouldClose])
}

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const scrollViewRef = useRef<ScrollView>(null)
  const { products, loadFailure, reloadProducts } = useProducts()
  const { isBusy, notice, clearNotice, purchaseProduct, restorePurchases } = useCheckout()
  const [selectedId, setSelectedId] = useState<ProductId | null>(null)
  const product = products.find(({ id }) => id === selectedId) ?? products[0]
  const outcome = notice ?? loadFailure
  useCloseWhenPro()

  return (
    <Screen>
      <LinearGradient
        colors={[palette['primary-subtle'], palette.background]}
        style={GRADIENT_STYLE}
      />
      <ScreenHeader
        onClose={() => navigation.goBack()}
        action={
          <Button
            label={t('paywall.restore')}
            variant='plain'
            size='small'
            className='-mr-4'
            isDisabled={isBusy}
            onPress={restorePurchases}
          />
        }
      />
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentContainerClassName='grow gap-2 px-4'
        onContentSizeChange={() => outcome && scrollViewRef.current?.scrollToEnd()}
      >
        <ProOverview reason={route.params.reason} isCompact={notice !== null} />
        {product && (
          <PlanList
            products={products}
            selectedId={product.id}
            isDisabled={isBusy}
            onSelect={setSelectedId}
          />
        )}
        {!product && !loadFailure && <PlanListSkeleton />}
        {outcome && <OutcomeNotice outcome={outcome} />}
      </ScrollView>
      <PaywallFooter
        product={product}
        hasLoadFailed={loadFailure !== null}
        isBusy={isBusy}
        onPurchase={({ id }) => purchaseProduct(id)}
        onReload={() => {
          clearNotice()
          reloadProducts()
        }}
      />
    </Screen>
  )
}
