import type { ReactNode } from 'react'

import { Screen } from '@/ui/Screen'

export function EditDocumentScreen(): ReactNode {
  return <Screen>{null}</Screen>
}
