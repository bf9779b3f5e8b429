import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/ui/Button'

const DOUBLE_TAP_INTERVAL_MS = 300

interface ContinueButtonProps {
  onPress(): void
  isLoading?: boolean
}

/** Disabled just after it mounts, so that a double tap cannot skip a step unseen. */
export function ContinueButton({ onPress, isLoading }: ContinueButtonProps): ReactNode {
  const { t } = useTranslation()
  const [isDisabled, setIsDisabled] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <Button
      label={t('common.continue')}
      isDisabled={isDisabled}
      isLoading={isLoading}
      onPress={onPress}
    />
  )
}
