import { millisecondsInSecond } from 'date-fns/constants'
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye'
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { getUnmaskedSuffix, maskDocumentNumber } from '@/domain/document-number'
import { useServices } from '@/services/services-context'
import { combineSubscriptions } from '@/services/unsubscribe'
import { playSnapHaptic } from '@/ui/haptics'

import { DetailRow } from './DetailRow'

const REVEAL_DURATION_SECONDS = 5
/** A screen reader's double tap reveals the number without a hold. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }]

/** A hold reveals the number until the timeout, a tap, or the app leaves the foreground. */
export function NumberRow({ number }: { number: string }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'documentView' })
  const { appState } = useServices()
  const [isRevealed, setIsRevealed] = useState(false)

  useEffect(() => {
    if (!isRevealed) return
    const maskNumber = (): void => setIsRevealed(false)
    const timer = setTimeout(maskNumber, REVEAL_DURATION_SECONDS * millisecondsInSecond)
    return combineSubscriptions(appState.onStatusChange(maskNumber), () => clearTimeout(timer))
  }, [appState, isRevealed])

  function revealNumber(): void {
    playSnapHaptic()
    setIsRevealed(true)
  }

  return (
    <Pressable
      role='button'
      aria-label={isRevealed ? number : t('number.reveal', { suffix: getUnmaskedSuffix(number) })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={revealNumber}
      onAccessibilityTap={revealNumber}
      onLongPress={revealNumber}
      onPress={() => setIsRevealed(false)}
      className='active:opacity-60'
    >
      {isRevealed ? (
        <DetailRow
          label={t('details.number')}
          hint={t('number.revealedHint', { seconds: REVEAL_DURATION_SECONDS })}
          value={number}
          icon={EyeSlashIcon}
        />
      ) : (
        <DetailRow
          label={t('details.number')}
          hint={t('number.holdHint')}
          value={maskDocumentNumber(number)}
          icon={EyeIcon}
        />
      )}
    </Pressable>
  )
}
