import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useRequirePro } from '@/pages/paywall/use-require-pro'
import type { PaywallReason } from '@/route-types'
import { useIsPro } from '@/store/stores-context'
import { Badge } from '@/ui/Badge'
import { SwitchRow } from '@/ui/ListRow'

interface ProSwitchRowProps extends Omit<ComponentProps<typeof SwitchRow>, 'badge'> {
  reason: PaywallReason
}

/** For a free user it is marked Pro and opens the paywall before calling `onChange`. */
export function ProSwitchRow({ reason, onChange, ...rowProps }: ProSwitchRowProps): ReactNode {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const requirePro = useRequirePro()
  return (
    <SwitchRow
      {...rowProps}
      badge={!isPro && <Badge label={t('common.pro')} tone='primary' />}
      onChange={isOn => requirePro(reason, () => onChange(isOn))}
    />
  )
}
