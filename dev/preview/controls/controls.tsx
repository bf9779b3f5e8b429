import type { ReactNode } from 'react'
import { type StoreApi, useStore } from 'zustand'

export function ControlSection({
  title,
  isInitiallyOpen = false,
  children,
}: {
  title: string
  isInitiallyOpen?: boolean
  children: ReactNode
}): ReactNode {
  return (
    <details name='controls' open={isInitiallyOpen}>
      <summary>{title}</summary>
      <div className='panel-controls'>{children}</div>
    </details>
  )
}

interface SelectControlProps<State, Field extends keyof State> {
  label: string
  state: StoreApi<State>
  field: Field
  options: readonly (State[Field] & string)[]
}

/** Sets one string field of a fake's state. */
export function SelectControl<State, Field extends keyof State>({
  label,
  state,
  field,
  options,
}: SelectControlProps<State, Field>): ReactNode {
  const value = useStore(state, current => String(current[field]))
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) =>
          state.setState(current => ({ ...current, [field]: target.value }))
        }
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  )
}

interface CheckboxControlProps<State> {
  label: string
  state: StoreApi<State>
  field: keyof State
}

/** Sets one boolean field of a fake's state. */
export function CheckboxControl<State>({
  label,
  state,
  field,
}: CheckboxControlProps<State>): ReactNode {
  const isChecked = useStore(state, current => Boolean(current[field]))
  return (
    <label>
      {label}
      <input
        type='checkbox'
        checked={isChecked}
        onChange={({ target }) =>
          state.setState(current => ({ ...current, [field]: target.checked }))
        }
      />
    </label>
  )
}
