import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useServices } from '@/services/services-context'
import { useAppStatus } from '@/services/use-app-status'
import { useLockStore } from '@/store/stores-context'
import { AppIcon } from '@/ui/AppIcon'
import { Button } from '@/ui/Button'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { Text } from '@/ui/Text'
import { showToast } from '@/ui/Toast'
import { useBackButton } from '@/ui/use-back-button'

const APP_ICON_SIZE = 96

export function PrivacyCover(): ReactNode {
  return (
    <View className='absolute inset-0 items-center justify-center bg-background'>
      <AppIcon size={APP_ICON_SIZE} />
    </View>
  )
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation()
  const { backButton } = useServices()
  const authenticateUser = useLockStore(state => state.authenticateUser)
  const shouldPrompt = useLockStore(state => state.shouldPrompt)
  const isAppActive = useAppStatus() === 'active'
  const hasFailed = useLockStore(state => state.hasAuthenticationFailed)
  // The back button must not navigate the screens behind the lock.
  useBackButton(true, backButton.exitApp)

  async function unlockApp(): Promise<void> {
    const result = await authenticateUser(t('lock.prompt'))
    if (result === 'unavailable')
      showToast('error', t('lock.noPasscode.title'), t('lock.noPasscode.message'))
  }

  const startPrompt = useEffectEvent(unlockApp)
  useEffect(() => {
    if (shouldPrompt && isAppActive) void startPrompt()
  }, [shouldPrompt, isAppActive])

  return (
    <View role='dialog' aria-label={t('lock.title')} className='absolute inset-0'>
      <Screen>
        <View className='flex-1 items-center justify-center gap-2 px-8'>
          <AppIcon size={APP_ICON_SIZE} />
          <Text role='heading' variant='title' className='pt-4 text-center'>
            {t('lock.title')}
          </Text>
          <Text
            aria-live='polite'
            color={hasFailed ? 'danger' : 'muted'}
            className='min-h-11 text-center'
          >
            {hasFailed ? t('lock.failed') : t('lock.message')}
          </Text>
        </View>
        <ScreenFooter>
          <Button label={t('lock.unlock')} icon={FingerprintIcon} onPress={unlockApp} />
        </ScreenFooter>
      </Screen>
    </View>
  )
}
