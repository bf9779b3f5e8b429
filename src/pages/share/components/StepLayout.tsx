import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { ScreenFooter } from '@/ui/ScreenFooter'

import { StepHeading } from './StepHeading'

interface StepLayoutProps {
  title: string
  subtitle: string
  footer: ReactNode
  children: ReactNode
}

/** A step whose content fills the screen, and scrolls only when it cannot fit. */
export function StepLayout({ title, subtitle, footer, children }: StepLayoutProps): ReactNode {
  return (
    <>
      <ScrollView
        className='flex-1'
        contentContainerClassName='grow gap-3 px-4 py-1'
        alwaysBounceVertical={false}
      >
        <StepHeading title={title} subtitle={subtitle} />
        {children}
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  )
}
