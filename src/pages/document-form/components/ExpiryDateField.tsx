import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { formatDisplayDate } from '@/localization/format-date'
import { useToday } from '@/pages/use-today'
import { useServices } from '@/services/services-context'
import { useLockStore } from '@/store/stores-context'
import { IconButton } from '@/ui/IconButton'
import { PickerField } from '@/ui/PickerField'

import type { DocumentFormApi } from '../use-document-form'

export function ExpiryDateField({ form }: { form: DocumentFormApi }): ReactNode {
  const { t } = useTranslation()
  const { datePicker } = useServices()
  const today = useToday()
  const isLocked = useLockStore(state => state.isLocked)
  const { field } = useController({ control: form.control, name: 'expiryDate' })
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const label = t('documentForm.fields.expiryDate')

  function openPicker(): void {
    Keyboard.dismiss()
    setIsPickerOpen(true)
  }

  function selectDate(date: string): void {
    field.onChange(date)
    setIsPickerOpen(false)
  }

  const clearButton = (
    <IconButton
      icon={XIcon}
      label={t('documentForm.clearExpiryDate')}
      variant='plain'
      onPress={() => field.onChange(null)}
    />
  )
  return (
    <>
      <PickerField
        label={label}
        value={field.value && formatDisplayDate(field.value)}
        placeholder={t('documentForm.optional')}
        trailingIcon={CalendarBlankIcon}
        action={field.value !== null && clearButton}
        onPress={openPicker}
      />
      <datePicker.Dialog
        // Android's dialog would draw above the lock screen.
        isOpen={isPickerOpen && !isLocked}
        title={label}
        initialDate={field.value ?? today}
        onSelect={selectDate}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  )
}
