import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/ui/Screen'
import { LargeTitleHeader } from '@/ui/ScreenHeader'

export function WalletScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <LargeTitleHeader title={t('common.tabs.Wallet')} />
    </Screen>
  )
}
