import { BellIcon } from 'phosphor-react-native/src/icons/Bell'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '@/services/services-context'
import { usePermission } from '@/services/use-permission'
import { useIsPro, useSettingsStore } from '@/store/stores-context'
import { Button } from '@/ui/Button'

import { useUpdateSettings } from '../use-update-settings'
import { ProSwitchRow } from './ProSwitchRow'

export function RemindersRow(): ReactNode {
  const { t } = useTranslation()
  const { notifications, systemSettings } = useServices()
  const { status, requestPermission } = usePermission(notifications.permission)
  const updateSettings = useUpdateSettings()
  const isPro = useIsPro()
  const isOn = useSettingsStore(state => state.settings.remindersEnabled) && isPro
  const isPermissionMissing = isOn && status !== null && status !== 'granted'

  async function changeReminders(remindersEnabled: boolean): Promise<void> {
    if (remindersEnabled) await requestPermission()
    updateSettings({ remindersEnabled })
  }

  return (
    <>
      <ProSwitchRow
        reason='reminders'
        icon={BellIcon}
        tone={isPermissionMissing ? 'warning' : 'neutral'}
        title={t('settings.reminders.title')}
        subtitle={status ? t(`settings.reminders.permission.${status}`) : ' '}
        isOn={isOn}
        onChange={changeReminders}
      />
      {isPermissionMissing && (
        <Button
          label={t(
            status === 'denied' ? 'settings.reminders.allowInSettings' : 'settings.reminders.allow',
          )}
          variant='subtle'
          size='small'
          className='mb-2 ml-[52px]'
          onPress={
            status === 'denied' ? systemSettings.openAppSettings : () => changeReminders(true)
          }
        />
      )}
    </>
  )
}
