import './overlays.css'

import type { ReactNode } from 'react'

interface SystemSheetProps {
  title: string
  /** Buttons, links or labels, laid out in one row. */
  actions: ReactNode
  children?: ReactNode
}

/** Stands in for UI that the operating system draws above the app. */
export function SystemSheet({ title, actions, children }: SystemSheetProps): ReactNode {
  return (
    <div className='system-backdrop'>
      <div role='dialog' aria-label={title} className='system-sheet'>
        <h2>{title}</h2>
        {children && <div className='system-content'>{children}</div>}
        <div className='system-actions'>{actions}</div>
      </div>
    </div>
  )
}
