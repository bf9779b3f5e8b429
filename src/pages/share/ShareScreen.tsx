import type { ReactNode } from 'react'

import { Screen } from '@/ui/Screen'

export function ShareScreen(): ReactNode {
  return <Screen>{null}</Screen>
}
