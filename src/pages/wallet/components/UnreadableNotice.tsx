import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useUpdateSettings } from '@/pages/settings/use-update-settings'
import { useDocumentStore, useSettingsStore } from '@/store/stores-context'
import { Notice } from '@/ui/Notice'

/** Reports unreadable records. Once dismissed, it returns only when there are more of them. */
export function UnreadableNotice(): ReactNode {
  const { t } = useTranslation()
  const count = useDocumentStore(state => state.unreadableCount)
  const dismissedCount = useSettingsStore(state => state.settings.dismissedUnreadableCount)
  const updateSettings = useUpdateSettings()
  if (count <= dismissedCount) return null
  return (
    <Notice
      tone='warning'
      title={t('wallet.unreadable.title', { count })}
      message={t('wallet.unreadable.message', { count })}
      onDismiss={() => updateSettings({ dismissedUnreadableCount: count })}
    />
  )
}
