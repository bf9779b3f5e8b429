import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '@/ui/ListRow'

import { showOutcomeToast } from './store-outcomes'
import { useRestore } from './use-restore'

export function RestorePurchasesRow(): ReactNode {
  const { t } = useTranslation()
  const { isRestoring, restorePurchases } = useRestore(showOutcomeToast)
  return (
    <ActionRow
      icon={ArrowCounterClockwiseIcon}
      title={t('paywall.restorePurchases')}
      isLoading={isRestoring}
      onPress={restorePurchases}
    />
  )
}
