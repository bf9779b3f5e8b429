import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { parseISO } from 'date-fns/parseISO'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { formatLocalDate } from '@/domain/local-date'
import type { DatePicker, DatePickerDialogProps } from '@/services/date-picker'
import { useThemeScheme } from '@/theme/ThemeScope'
import { Button } from '@/ui/Button'
import { Sheet } from '@/ui/Sheet'

function AndroidDialog({ isOpen, initialDate, onSelect, onCancel }: DatePickerDialogProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(initialDate),
      // An expiry date is usually years away.
      startOnYearSelection: true,
      onValueChange: (_event, date) => onSelect(formatLocalDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  )

  useEffect(() => {
    if (!isOpen) return
    openDialog()
    return () => void DateTimePickerAndroid.dismiss('date')
  }, [isOpen])

  return null
}

function IosDialogContent({ initialDate, onSelect }: DatePickerDialogProps): ReactNode {
  const { t } = useTranslation()
  const scheme = useThemeScheme()
  const [date, setDate] = useState(() => parseISO(initialDate))
  return (
    <>
      <View className='items-center pb-3'>
        <DateTimePicker
          mode='date'
          // The spinner has a separate column for the year.
          display='spinner'
          themeVariant={scheme}
          value={date}
          onValueChange={(_event, changedDate) => setDate(changedDate)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onSelect(formatLocalDate(date))} />
    </>
  )
}

function IosDialog(props: DatePickerDialogProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onCancel}>
      <IosDialogContent {...props} />
    </Sheet>
  )
}

export function createDeviceDatePicker(): DatePicker {
  return { Dialog: Platform.OS === 'android' ? AndroidDialog : IosDialog }
}
