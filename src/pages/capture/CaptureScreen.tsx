import type { ReactNode } from 'react'

import { Screen } from '@/ui/Screen'

export function CaptureScreen(): ReactNode {
  return <Screen>{null}</Screen>
}
