import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useIsLockEnabled, useLockStore } from '@/store/stores-context'
import { Button } from '@/ui/Button'
import { Sheet } from '@/ui/Sheet'
import { Text } from '@/ui/Text'
import { showToast } from '@/ui/Toast'

import { useUpdateSettings } from '../use-update-settings'
import { ProSwitchRow } from './ProSwitchRow'

export function LockRow(): ReactNode {
  const { t } = useTranslation()
  const isLockEnabled = useIsLockEnabled()
  const authenticateUser = useLockStore(state => state.authenticateUser)
  const updateSettings = useUpdateSettings()
  const [isPasscodeSheetOpen, setIsPasscodeSheetOpen] = useState(false)
  const closePasscodeSheet = (): void => setIsPasscodeSheetOpen(false)

  async function changeLock(lockEnabled: boolean): Promise<void> {
    const result = await authenticateUser(
      t(lockEnabled ? 'settings.lock.enablePrompt' : 'settings.lock.disablePrompt'),
    )
    if (result === 'cancelled') return
    if (result === 'failed') showToast('error', t('settings.lock.failed'), t('lock.failed'))
    else if (result === 'unavailable' && lockEnabled) setIsPasscodeSheetOpen(true)
    else updateSettings({ lockEnabled })
  }

  return (
    <>
      <ProSwitchRow
        reason='lock'
        icon={FingerprintIcon}
        title={t('settings.lock.title')}
        subtitle={t('settings.lock.subtitle')}
        isOn={isLockEnabled}
        onChange={changeLock}
      />
      <Sheet
        isOpen={isPasscodeSheetOpen}
        onClose={closePasscodeSheet}
        title={t('settings.lock.noPasscodeTitle')}
      >
        <Text color='muted' className='pb-5'>
          {t('settings.lock.noPasscodeMessage')}
        </Text>
        <Button label={t('common.gotIt')} onPress={closePasscodeSheet} />
      </Sheet>
    </>
  )
}
