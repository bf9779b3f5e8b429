import { CameraIcon } from 'phosphor-react-native/src/icons/Camera'
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash'
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning'
import { type ComponentProps, type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { Button } from '@/ui/Button'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { StateMessage } from '@/ui/StateMessage'

import type { ScannerProblem } from '../use-camera-access'

const APPEARANCES = {
  requestable: { icon: CameraIcon, tone: 'primary' },
  denied: { icon: CameraSlashIcon, tone: 'primary' },
  missing: { icon: CameraSlashIcon, tone: 'warning' },
  cameraFailed: { icon: WarningIcon, tone: 'warning' },
  captureFailed: { icon: WarningIcon, tone: 'warning' },
} as const

interface ScannerMessageProps extends ScannerProblem {
  headerProps: ComponentProps<typeof ScreenHeader>
  onImport(): void
  onSkip?(): void
}

/** Says why the camera cannot be used, and offers the ways to continue. */
export function ScannerMessage({
  kind,
  headerProps,
  onResolve,
  onImport,
  onSkip,
}: ScannerMessageProps): ReactNode {
  const { t } = useTranslation()
  const title = t(`scanner.messages.${kind}.title`)
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title)
  }, [title])

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <StateMessage
        {...APPEARANCES[kind]}
        title={title}
        message={t(`scanner.messages.${kind}.message`)}
      />
      <ScreenFooter>
        <View className='flex-row gap-3'>
          <Button
            label={t('scanner.importInstead')}
            variant={onResolve ? 'neutral' : 'primary'}
            onPress={onImport}
            className='shrink grow'
          />
          {onSkip && (
            <Button label={t('scanner.skip')} variant='neutral' onPress={onSkip} className='grow' />
          )}
        </View>
        {kind !== 'missing' && onResolve && (
          <Button label={t(`scanner.messages.${kind}.action`)} onPress={onResolve} />
        )}
      </ScreenFooter>
    </Screen>
  )
}
