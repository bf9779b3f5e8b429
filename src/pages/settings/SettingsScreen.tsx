import { useNavigation } from '@react-navigation/native'
import Constants from 'expo-constants'
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText'
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { ProStatusCard } from '@/pages/paywall/ProStatusCard'
import { RestorePurchasesRow } from '@/pages/paywall/RestorePurchasesRow'
import type { RootNavigation } from '@/route-types'
import { Card } from '@/ui/Card'
import { ActionRow } from '@/ui/ListRow'
import { Notice } from '@/ui/Notice'
import { Screen } from '@/ui/Screen'
import { LargeTitleHeader } from '@/ui/ScreenHeader'
import { Text } from '@/ui/Text'

import { AppearanceRow } from './components/AppearanceRow'
import { LockRow } from './components/LockRow'
import { RemindersRow } from './components/RemindersRow'

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<RootNavigation>()
  return (
    <Screen>
      <LargeTitleHeader title={t('common.tabs.Settings')} />
      <ScrollView contentContainerClassName='gap-3 px-4 pb-6'>
        <ProStatusCard />
        <Card className='px-4 py-1.5'>
          <LockRow />
          <RemindersRow />
          <AppearanceRow />
        </Card>
        <Card className='px-4 py-1.5'>
          <ActionRow
            icon={ShieldCheckIcon}
            title={t('settings.privacy.title')}
            subtitle={t('settings.privacy.subtitle')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ActionRow
            icon={FileTextIcon}
            title={t('settings.terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <RestorePurchasesRow />
        </Card>
        <Notice message={t('settings.independence')} />
        <Text variant='caption' color='muted' className='text-center'>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
    </Screen>
  )
}
