import { type CSSProperties, type ReactNode, useState } from 'react'
import { useStore } from 'zustand'

import type { DatePickerDialogProps } from '@/services/date-picker'

import type { ServicesProps } from '../services-props'
import { SystemSheet } from './SystemSheet'

const INPUT_STYLE: CSSProperties = { padding: 12, borderRadius: 12, fontSize: 20 }

function DateSheet({ title, initialDate, onSelect, onCancel }: DatePickerDialogProps): ReactNode {
  const [date, setDate] = useState(initialDate)
  const actions = (
    <>
      <button onClick={onCancel}>Cancel</button>
      <button disabled={date === ''} onClick={() => onSelect(date)}>
        OK
      </button>
    </>
  )
  return (
    <SystemSheet title={title} actions={actions}>
      <input
        type='date'
        aria-label='Date'
        // The range of Android's picker.
        min='1900-01-01'
        max='2100-12-31'
        defaultValue={initialDate}
        onChange={({ target }) => setDate(target.validity.valid ? target.value : '')}
        style={INPUT_STYLE}
      />
    </SystemSheet>
  )
}

export function DatePickerPrompt({ services }: ServicesProps): ReactNode {
  const prompt = useStore(services.datePicker.state, state => state.prompt)
  return prompt && <DateSheet {...prompt} />
}
