import { CameraIcon } from 'phosphor-react-native/src/icons/Camera'
import { CheckIcon } from 'phosphor-react-native/src/icons/Check'
import { RowsIcon } from 'phosphor-react-native/src/icons/Rows'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { getConfirmedSide } from '@/store/confirmed-side'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { ActionRow } from '@/ui/ListRow'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { Text } from '@/ui/Text'

import { SideProgress } from '../components/SideProgress'
import type { StepProps } from './step-props'

export function BackPromptStep({ capture, headerProps }: StepProps): ReactNode {
  const { t } = useTranslation()
  const front = getConfirmedSide(capture.sides.front)
  const back = getConfirmedSide(capture.sides.back)

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScrollView contentContainerClassName='grow px-4' alwaysBounceVertical={false}>
        <View className='grow justify-center gap-6 pb-6'>
          {front && <SideProgress front={front} back={back} />}
          <View className='gap-2 px-4'>
            <Text role='heading' variant='title' className='text-center'>
              {t('capture.backPrompt.title')}
            </Text>
            <Text color='muted' className='text-center'>
              {t('capture.backPrompt.message')}
            </Text>
          </View>
        </View>
        <Card className='px-4 py-1.5'>
          {back && (
            <ActionRow
              icon={CheckIcon}
              tone='success'
              title={t('capture.backPrompt.keep')}
              onPress={() => capture.openStep('review', 'back')}
            />
          )}
          <ActionRow
            icon={CameraIcon}
            title={t('capture.scanWithCamera')}
            subtitle={t('capture.backPrompt.cameraHint')}
            onPress={() => capture.openStep('scanner', 'back')}
          />
          <ActionRow
            icon={RowsIcon}
            title={t('capture.backPrompt.samePhoto')}
            subtitle={t('capture.backPrompt.samePhotoHint')}
            onPress={capture.reuseFrontPhoto}
          />
        </Card>
      </ScrollView>
      <ScreenFooter className='flex-row'>
        <Button
          label={t('capture.backPrompt.skip')}
          variant='neutral'
          onPress={capture.skipBackSide}
          className='grow'
        />
        <Button
          label={t('capture.backPrompt.choosePhoto')}
          onPress={() => void capture.importPhoto('back')}
          className='shrink grow'
        />
      </ScreenFooter>
    </Screen>
  )
}
