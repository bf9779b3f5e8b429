import type { ComponentType } from 'react'

/** Dates are calendar dates as yyyy-MM-dd. */
export interface DatePickerDialogProps {
  isOpen: boolean
  title: string
  initialDate: string
  onSelect(date: string): void
  onCancel(): void
}

export interface DatePicker {
  /** A component, because iOS offers its picker only as a view. */
  Dialog: ComponentType<DatePickerDialogProps>
}
