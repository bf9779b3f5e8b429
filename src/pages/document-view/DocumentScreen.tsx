import type { ReactNode } from 'react'

import { Screen } from '@/ui/Screen'

export function DocumentScreen(): ReactNode {
  return <Screen>{null}</Screen>
}
