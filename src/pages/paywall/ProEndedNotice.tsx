import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { RootNavigation } from '@/route-types'
import { useEntitlementStore } from '@/store/stores-context'
import { Button } from '@/ui/Button'
import { Notice } from '@/ui/Notice'

/** Appears once after each lapse, and stays until it is dismissed. */
export function ProEndedNotice(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootNavigation>()
  const hasProEnded = useEntitlementStore(state => state.hasProEnded)
  const dismissNotice = useEntitlementStore(state => state.dismissProEndedNotice)

  if (!hasProEnded) return null
  return (
    <Notice
      title={t('paywall.proEnded.title')}
      message={t('paywall.proEnded.message')}
      onDismiss={dismissNotice}
    >
      <Button
        label={t('paywall.proEnded.action')}
        variant='plain'
        size='small'
        className='-mb-2.5 -ml-4 self-start'
        onPress={() => navigation.navigate('Paywall', { reason: 'settings' })}
      />
    </Notice>
  )
}
