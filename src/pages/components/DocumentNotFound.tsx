import { useNavigation } from '@react-navigation/native'
import { FileDashedIcon } from 'phosphor-react-native/src/icons/FileDashed'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/ui/Screen'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { StateMessage } from '@/ui/StateMessage'

/** Replaces a screen whose document was deleted on a screen above it in the stack. */
export function DocumentNotFound(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <StateMessage
        icon={FileDashedIcon}
        title={t('documentView.notFound.title')}
        message={t('documentView.notFound.message')}
      />
    </Screen>
  )
}
