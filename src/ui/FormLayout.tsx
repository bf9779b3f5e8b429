import type { ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'

import { ScreenFooter } from './ScreenFooter'
import { useBottomPadding } from './use-bottom-padding'
import { useLayoutSize } from './use-layout-size'

const FOOTER_TO_KEYBOARD_GAP = 12
/** Leaves room for the error message below the focused field. */
const FIELD_TO_FOOTER_GAP = 48

interface FormLayoutProps {
  children: ReactNode
  footer: ReactNode
}

/** Scrolling fields and a footer. The keyboard covers neither the focused field nor the footer. */
export function FormLayout({ children, footer }: FormLayoutProps): ReactNode {
  const [footerSize, handleFooterLayout] = useLayoutSize()
  const coveredFooterHeight = useBottomPadding() - FOOTER_TO_KEYBOARD_GAP
  const visibleFooterHeight = footerSize ? footerSize.height - coveredFooterHeight : 0
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={visibleFooterHeight + FIELD_TO_FOOTER_GAP}
        keyboardShouldPersistTaps='handled'
        style={{ flex: 1 }}
      >
        <View className='gap-3 px-4 pb-4 pt-1'>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: coveredFooterHeight }}>
        <ScreenFooter onLayout={handleFooterLayout}>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  )
}
