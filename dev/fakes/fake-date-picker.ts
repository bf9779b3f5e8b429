import { useEffect } from 'react'
import { createStore } from 'zustand/vanilla'

import type { DatePicker, DatePickerDialogProps } from '@/services/date-picker'

import type { Fake } from './fake'

interface FakeDatePickerState {
  /** Set while the system picker is showing. */
  prompt: DatePickerDialogProps | null
}

export type FakeDatePicker = Fake<DatePicker, FakeDatePickerState>

export function createFakeDatePicker(): FakeDatePicker {
  const state = createStore<FakeDatePickerState>(() => ({ prompt: null }))

  function Dialog(props: DatePickerDialogProps): null {
    useEffect(() => {
      if (!props.isOpen) return
      state.setState({ prompt: props })
      return () => state.setState({ prompt: null })
    }, [props])
    return null
  }

  return { state, Dialog }
}
