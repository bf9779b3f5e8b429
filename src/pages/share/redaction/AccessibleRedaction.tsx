import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type AccessibilityActionEvent, AccessibilityInfo, View } from 'react-native'

import { moveRedaction, type Redaction, resizeRedaction } from '@/domain/redaction'
import { deleteRedaction, replaceRedaction, type SideRedactions } from '@/domain/side-redactions'

/** The change per action, as a fraction of the side's size. */
const STEP_FRACTION = 0.03

const ADJUSTMENTS = [
  { name: 'moveLeft', adjust: moveRedaction, offset: { x: -STEP_FRACTION, y: 0 } },
  { name: 'moveRight', adjust: moveRedaction, offset: { x: STEP_FRACTION, y: 0 } },
  { name: 'moveUp', adjust: moveRedaction, offset: { x: 0, y: -STEP_FRACTION } },
  { name: 'moveDown', adjust: moveRedaction, offset: { x: 0, y: STEP_FRACTION } },
  { name: 'increaseWidth', adjust: resizeRedaction, offset: { x: STEP_FRACTION, y: 0 } },
  { name: 'decreaseWidth', adjust: resizeRedaction, offset: { x: -STEP_FRACTION, y: 0 } },
  { name: 'increaseHeight', adjust: resizeRedaction, offset: { x: 0, y: STEP_FRACTION } },
  { name: 'decreaseHeight', adjust: resizeRedaction, offset: { x: 0, y: -STEP_FRACTION } },
] as const

interface AccessibleRedactionProps {
  index: number
  sideState: SideRedactions
  onChange(next: SideRedactions): void
}

/** Fills a box, and offers its gestures as accessibility actions. */
export function AccessibleRedaction({
  index,
  sideState: { redactions, selectedIndex },
  onChange,
}: AccessibleRedactionProps): ReactNode {
  const { t } = useTranslation()
  const redaction = redactions[index]
  if (!redaction) return null

  const describeRedaction = ({ x, y, width, height }: Redaction): string =>
    t('share.redaction.boxLabel', {
      number: index + 1,
      x: Math.round(x * 100),
      y: Math.round(y * 100),
      width: Math.round(width * 100),
      height: Math.round(height * 100),
    })

  const handleAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
    if (actionName === 'delete') return onChange(deleteRedaction(redactions, index))
    const adjustment = ADJUSTMENTS.find(({ name }) => name === actionName)
    if (!adjustment) return onChange({ redactions, selectedIndex: index })
    const adjusted = adjustment.adjust(redaction, adjustment.offset)
    onChange(replaceRedaction(redactions, index, adjusted))
    AccessibilityInfo.announceForAccessibility(describeRedaction(adjusted))
  }

  return (
    <View
      accessible
      role='button'
      aria-label={describeRedaction(redaction)}
      accessibilityState={{ selected: index === selectedIndex }}
      accessibilityActions={[
        { name: 'activate', label: t('share.redaction.actions.select') },
        ...ADJUSTMENTS.map(({ name }) => ({ name, label: t(`share.redaction.actions.${name}`) })),
        { name: 'delete', label: t('share.redaction.deleteBox') },
      ]}
      onAccessibilityAction={handleAction}
      className='flex-1'
    />
  )
}
