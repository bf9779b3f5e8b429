import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

interface ConfirmSheetProps {
  isOpen: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm(): void
  onCancel(): void
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet isOpen={isOpen} onClose={onCancel} title={title}>
      <Text color='muted'>{message}</Text>
      <View className='gap-3 pt-5'>
        <Button label={confirmLabel} variant='danger' onPress={onConfirm} />
        <Button label={cancelLabel ?? t('common.cancel')} variant='neutral' onPress={onCancel} />
      </View>
    </Sheet>
  )
}
