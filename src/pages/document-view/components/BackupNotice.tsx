import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useRecordError, useSettingsStore } from '@/store/stores-context'
import { Notice } from '@/ui/Notice'

/** Shown once: on the first document view, which follows the first save. */
export function BackupNotice(): ReactNode {
  const { t } = useTranslation()
  const hasSeenNotice = useSettingsStore(state => state.settings.hasSeenBackupNotice)
  const updateSettings = useSettingsStore(state => state.updateSettings)
  const recordError = useRecordError()
  const [isVisible, setIsVisible] = useState(!hasSeenNotice)

  useEffect(() => {
    if (hasSeenNotice) return
    try {
      updateSettings({ hasSeenBackupNotice: true })
    } catch (error) {
      // The only consequence is that the notice appears again.
      recordError('updateSettings', error)
    }
  }, [hasSeenNotice, recordError, updateSettings])

  if (!isVisible) return null
  return (
    <Notice
      icon={ShieldCheckIcon}
      title={t('documentView.backupNotice.title')}
      message={t('documentView.backupNotice.message')}
      onDismiss={() => setIsVisible(false)}
    />
  )
}
