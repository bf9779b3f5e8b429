import { type ReactElement, useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'

import {
  APP_ICON_CORNER_RADIUS,
  APP_ICON_GRADIENT,
  APP_ICON_SHAPES,
  APP_ICON_VIEW_BOX_SIZE,
} from '@/theme/app-icon-shapes'

interface AppIconProps {
  size: number
}

export function AppIcon({ size }: AppIconProps): ReactElement {
  const gradientId = useId()

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${APP_ICON_VIEW_BOX_SIZE} ${APP_ICON_VIEW_BOX_SIZE}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={APP_ICON_GRADIENT.startColor} />
            <Stop offset={1} stopColor={APP_ICON_GRADIENT.endColor} />
          </LinearGradient>
        </Defs>
        <Rect
          width={APP_ICON_VIEW_BOX_SIZE}
          height={APP_ICON_VIEW_BOX_SIZE}
          rx={APP_ICON_CORNER_RADIUS}
          fill={`url(#${gradientId})`}
        />
        {Object.entries(APP_ICON_SHAPES).map(([name, { path, color }]) => (
          <Path key={name} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  )
}
