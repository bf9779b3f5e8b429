import { useNavigation } from '@react-navigation/native'
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/ui/Button'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { StateMessage } from '@/ui/StateMessage'

export function SidesUnavailable(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen>
      <ScreenHeader title={t('share.title')} onClose={navigation.goBack} />
      <StateMessage
        icon={ImageBrokenIcon}
        tone='warning'
        title={t('share.unavailable.title')}
        message={t('share.unavailable.message')}
      />
      <ScreenFooter>
        <Button label={t('share.unavailable.action')} onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  )
}
