import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { AccessibilityActionEvent, ViewStyle } from 'react-native'
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated'

import type { Point, Quad } from '@/domain/geometry'
import { CORNER_INDICES, type CornerIndex } from '@/domain/quad'
import { HANDLE_TARGET_SIZE_PT } from '@/domain/quad-handles'

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const

const NUDGE_DISTANCE_PT = 4
const NUDGES = [
  { name: 'moveUp', offset: { x: 0, y: -NUDGE_DISTANCE_PT } },
  { name: 'moveDown', offset: { x: 0, y: NUDGE_DISTANCE_PT } },
  { name: 'moveLeft', offset: { x: -NUDGE_DISTANCE_PT, y: 0 } },
  { name: 'moveRight', offset: { x: NUDGE_DISTANCE_PT, y: 0 } },
] as const

const TARGET_STYLE: ViewStyle = {
  position: 'absolute',
  left: -HANDLE_TARGET_SIZE_PT / 2,
  top: -HANDLE_TARGET_SIZE_PT / 2,
  width: HANDLE_TARGET_SIZE_PT,
  height: HANDLE_TARGET_SIZE_PT,
}

interface CornerTargetsProps {
  viewQuad: DerivedValue<Quad>
  onNudge(index: CornerIndex, viewOffset: Point): void
}

function CornerTarget({
  index,
  viewQuad,
  onNudge,
}: CornerTargetsProps & { index: CornerIndex }): ReactNode {
  const { t } = useTranslation()
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = viewQuad.get()[index]
    return { transform: [{ translateX: x }, { translateY: y }] }
  })

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName)
    if (nudge) onNudge(index, nudge.offset)
  }

  return (
    <Animated.View
      accessible
      role='button'
      aria-label={t(`cornerEditor.corners.${CORNER_NAMES[index]}`)}
      accessibilityHint={t('cornerEditor.cornerHint')}
      accessibilityActions={NUDGES.map(({ name }) => ({
        name,
        label: t(`cornerEditor.nudges.${name}`),
      }))}
      onAccessibilityAction={handleAction}
      style={[TARGET_STYLE, positionStyle]}
    />
  )
}

/** Invisible views over the drawn corners, through which a screen reader moves them. */
export function CornerTargets(props: CornerTargetsProps): ReactNode {
  return CORNER_INDICES.map(index => <CornerTarget key={index} index={index} {...props} />)
}
