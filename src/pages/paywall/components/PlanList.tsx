import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PRODUCT_IDS, type ProductId } from '@/domain/entitlement'
import type { Product } from '@/services/billing'
import { Card } from '@/ui/Card'
import { OptionCard } from '@/ui/OptionCard'
import { RadioMark } from '@/ui/RadioMark'
import { Text } from '@/ui/Text'

import { getPlanText } from '../plan-text'

export function PlanListSkeleton(): ReactNode {
  return (
    <View aria-hidden className='gap-2'>
      {PRODUCT_IDS.map(id => (
        <Card key={id} className='h-[72px] flex-row items-center gap-3 px-4'>
          <View className='h-6 w-6 rounded-full bg-fill' />
          <View className='flex-1 gap-2'>
            <View className='h-3.5 w-20 rounded-full bg-fill' />
            <View className='h-2.5 w-32 rounded-full bg-fill' />
          </View>
          <View className='h-3.5 w-14 rounded-full bg-fill' />
        </Card>
      ))}
    </View>
  )
}

interface PlanListProps {
  products: Product[]
  selectedId: ProductId
  isDisabled: boolean
  onSelect(productId: ProductId): void
}

export function PlanList({ products, selectedId, isDisabled, onSelect }: PlanListProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View role='radiogroup' aria-label={t('paywall.plansLabel')} className='gap-2'>
      {products.map(product => {
        const { title, subtitle } = getPlanText(product, t)
        const isSelected = product.id === selectedId
        return (
          <OptionCard
            key={product.id}
            isSelected={isSelected}
            isDisabled={isDisabled}
            onPress={() => onSelect(product.id)}
          >
            <View className='flex-row items-center gap-3'>
              <RadioMark isSelected={isSelected} />
              <View className='flex-1 flex-row flex-wrap items-center justify-between gap-x-3'>
                <View className='shrink'>
                  <Text variant='heading'>{title}</Text>
                  <Text variant='caption' color='muted'>
                    {subtitle}
                  </Text>
                </View>
                <Text variant='heading'>{product.price}</Text>
              </View>
            </View>
          </OptionCard>
        )
      })}
    </View>
  )
}
