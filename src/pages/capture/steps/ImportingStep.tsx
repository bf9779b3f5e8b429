import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Screen } from '@/ui/Screen'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { Spinner } from '@/ui/Spinner'
import { Text } from '@/ui/Text'

import type { StepProps } from './step-props'

export function ImportingStep({ headerProps }: Pick<StepProps, 'headerProps'>): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenHeader title={t('capture.import.title')} {...headerProps} />
      <View className='flex-1 items-center justify-center gap-5 px-8 pb-24'>
        <View className='h-[140px] w-[222px] items-center justify-center rounded-control border border-border bg-surface'>
          <Spinner size='large' />
        </View>
        <Text color='muted' className='text-center'>
          {t('capture.import.loading')}
        </Text>
      </View>
    </Screen>
  )
}
