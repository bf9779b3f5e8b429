import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDocumentStore } from '@/store/stores-context'
import { Notice } from '@/ui/Notice'

/** Reports unreadable records. Once dismissed, it returns at the next launch. */
export function UnreadableNotice(): ReactNode {
  const { t } = useTranslation()
  const count = useDocumentStore(state => state.unreadableCount)
  const [isDismissed, setIsDismissed] = useState(false)
  if (count === 0 || isDismissed) return null
  return (
    <Notice
      tone='warning'
      title={t('wallet.unreadable.title', { count })}
      message={t('wallet.unreadable.message', { count })}
      onDismiss={() => setIsDismissed(true)}
    />
  )
}
