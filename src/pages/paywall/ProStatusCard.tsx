import { useNavigation } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight'
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight'
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck'
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import type { Entitlement } from '@/domain/entitlement'
import { formatLocalDate } from '@/domain/local-date'
import { formatDisplayDate } from '@/localization/format-date'
import type { RootNavigation } from '@/route-types'
import { useServices } from '@/services/services-context'
import { useEntitlementStore, useIsPro, useRecordError } from '@/store/stores-context'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'
import { showToast } from '@/ui/Toast'

import { BrandCard } from './components/BrandCard'

function describePlan(
  { expiresAt, isExpiryEstimated, willRenew }: Entitlement,
  t: TFunction,
): string {
  if (expiresAt === null) return t('paywall.status.lifetime')
  if (isExpiryEstimated) return t(willRenew ? 'paywall.status.renews' : 'paywall.status.ends')
  const date = formatDisplayDate(formatLocalDate(new Date(expiresAt)))
  return t(willRenew ? 'paywall.status.renewsOn' : 'paywall.status.endsOn', { date })
}

function ManageSubscriptionLink(): ReactNode {
  const { t } = useTranslation()
  const { systemSettings } = useServices()
  const recordError = useRecordError()

  function openSubscriptionSettings(): void {
    systemSettings.openSubscriptionSettings().catch(error => {
      recordError('openSubscriptionSettings', error)
      showToast(
        'error',
        t('paywall.status.manageFailed.title'),
        t('paywall.status.manageFailed.message'),
      )
    })
  }

  return (
    <Pressable
      role='link'
      onPress={openSubscriptionSettings}
      className='min-h-11 flex-row items-center gap-3 bg-black/20 py-2 pl-[68px] pr-4 active:opacity-60'
    >
      <Text variant='captionStrong' color='white' className='flex-1'>
        {t('paywall.status.manage')}
      </Text>
      <Icon icon={ArrowUpRightIcon} color='white' size={16} weight='bold' />
    </Pressable>
  )
}

function ProInvitation(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootNavigation>()
  return (
    <Pressable
      role='button'
      onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
      className='active:opacity-80'
    >
      <BrandCard
        icon={SparkleIcon}
        title={t('paywall.status.invitationTitle')}
        subtitle={t('paywall.status.invitation')}
        accessory={<Icon icon={CaretRightIcon} color='white' size={16} weight='bold' />}
      />
    </Pressable>
  )
}

export function ProStatusCard(): ReactNode {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const entitlement = useEntitlementStore(state => state.entitlement)

  if (!isPro) return <ProInvitation />
  return (
    <BrandCard
      icon={SealCheckIcon}
      title={t('paywall.title')}
      subtitle={describePlan(entitlement, t)}
      footer={entitlement.productId === 'pro_yearly' && <ManageSubscriptionLink />}
    />
  )
}
