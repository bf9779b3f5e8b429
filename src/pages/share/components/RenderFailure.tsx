import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/ui/Button'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { StateMessage } from '@/ui/StateMessage'

export function RenderFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <StateMessage
        icon={WarningCircleIcon}
        tone='danger'
        title={t('share.preview.failedTitle')}
        message={t('share.preview.failedMessage')}
      />
      <ScreenFooter>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </ScreenFooter>
    </>
  )
}
