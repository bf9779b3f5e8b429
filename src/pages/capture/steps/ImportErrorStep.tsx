import { ArrowsInIcon } from 'phosphor-react-native/src/icons/ArrowsIn'
import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut'
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash'
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import type { SideName } from '@/domain/document-format'
import {
  type ImportFailure,
  MAX_FULL_DECODE_MEGAPIXELS,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
} from '@/domain/photo-import'
import { Button } from '@/ui/Button'
import type { IconComponent } from '@/ui/Icon'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { StateMessage } from '@/ui/StateMessage'

import type { StepProps } from './step-props'

const ICONS: Record<ImportFailure, IconComponent> = {
  tooFewPixels: ArrowsInIcon,
  tooManyPixels: ArrowsOutIcon,
  tooManyPixelsForType: ArrowsOutIcon,
  fileTooLarge: ArrowsOutIcon,
  truncated: ImageBrokenIcon,
  unreadable: ImageBrokenIcon,
  unavailable: CloudSlashIcon,
}

const LIMITS = {
  maxMegapixels: MAX_PHOTO_MEGAPIXELS,
  maxTypeMegapixels: MAX_FULL_DECODE_MEGAPIXELS,
  maxMegabytes: MAX_PHOTO_MEGABYTES,
}

interface ImportErrorStepProps extends StepProps {
  side: SideName
  failure: ImportFailure
}

export function ImportErrorStep({
  capture,
  headerProps,
  side,
  failure,
}: ImportErrorStepProps): ReactNode {
  const { t } = useTranslation()
  const title = t(`capture.import.errors.${failure}.title`)
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title)
  }, [title])

  return (
    <Screen>
      <ScreenHeader title={t('capture.import.title')} {...headerProps} />
      <StateMessage
        icon={ICONS[failure]}
        tone='warning'
        title={title}
        message={t(`capture.import.errors.${failure}.message`, LIMITS)}
      />
      <ScreenFooter>
        <Button
          label={t('capture.scanWithCamera')}
          variant='neutral'
          onPress={() => capture.openStep('scanner', side)}
        />
        <Button
          label={t('capture.import.chooseAnother')}
          onPress={() => void capture.importPhoto(side)}
        />
      </ScreenFooter>
    </Screen>
  )
}
