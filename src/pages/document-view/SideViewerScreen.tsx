import type { ReactNode } from 'react'

import { Screen } from '@/ui/Screen'

export function SideViewerScreen(): ReactNode {
  return <Screen>{null}</Screen>
}
