import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import type { ColorName } from '@/theme/colors'
import { usePalette } from '@/theme/ThemeScope'

import { SHADOW_STYLE } from './artwork-styles'

const VIEW_BOX = { width: 200, height: 126, cornerRadius: 12 }

interface CardDrawingProps {
  width: number
  backgroundColor?: ColorName
  color?: ColorName
}

export function CardDrawing({
  width,
  backgroundColor = 'white',
  color = 'brand',
}: CardDrawingProps): ReactNode {
  const palette = usePalette()
  const scale = width / VIEW_BOX.width
  const cardStyle = {
    backgroundColor: palette[backgroundColor],
    borderRadius: VIEW_BOX.cornerRadius * scale,
  }
  return (
    <View style={[SHADOW_STYLE, cardStyle]}>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <G fill={palette[color]}>
          <Rect x={14} y={38} width={56} height={74} rx={8} opacity={0.14} />
          <Circle cx={42} cy={66} r={13} opacity={0.7} />
          <Path d='M20 112v-6a22 22 0 0 1 44 0v6z' opacity={0.7} />
        </G>
        <G stroke={palette[color]} strokeLinecap='round' fill='none'>
          <Path d='M18 18h74' strokeWidth={8} />
          <Circle cx={179} cy={18} r={6} strokeWidth={2.5} />
          <Path d='M85 44h26M85 70h20M85 96h24M146 96h18' strokeWidth={3} opacity={0.35} />
          <Path d='M86 54h84M86 80h58M86 106h38M147 106h36' strokeWidth={6} opacity={0.75} />
        </G>
      </Svg>
    </View>
  )
}
