import type { ReactNode } from 'react'

import { Screen } from '@/ui/Screen'

export function PaywallScreen(): ReactNode {
  return <Screen>{null}</Screen>
}
