import { PortalProvider } from '@gorhom/portal'
import { createContext, type ReactNode, use, useCallback, useState } from 'react'
import { View } from 'react-native'

import type { Unsubscribe } from '@/services/unsubscribe'

export const RegisterOpenSheetContext = createContext<(() => Unsubscribe) | null>(null)
const HasOpenSheetContext = createContext(false)

export function useHasOpenSheet(): boolean {
  return use(HasOpenSheetContext)
}

/** Hosts the sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0)
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1)
    return () => setOpenSheetCount(count => count - 1)
  }, [])

  return (
    <RegisterOpenSheetContext value={registerOpenSheet}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} className='flex-1'>
          <HasOpenSheetContext value={openSheetCount > 0}>{children}</HasOpenSheetContext>
        </View>
      </PortalProvider>
    </RegisterOpenSheetContext>
  )
}
