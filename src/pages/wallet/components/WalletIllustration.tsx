import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg'

import { PALETTES } from '@/theme/colors'

/** The documents depict physical objects, so their colours are the same in both schemes. */
const COLORS = PALETTES.light

const ID_CARD_SHAPE = { width: 208, height: 131, rx: 11 }
const PASSPORT_SHAPE = { width: 108, height: 150, rx: 9 }
const WAVE_OFFSETS = [40, 52, 64, 76, 88, 100, 112]

function MembershipCard(): ReactNode {
  return (
    <G transform='translate(8 58) rotate(-15)'>
      <Rect width={176} height={111} rx={10} fill={COLORS['badge-warning']} />
      <Circle cx={25} cy={24} r={12} fill={COLORS.white} />
      <Path
        d='m25 16 2.3 5 5.4.6-4 3.7 1 5.3-4.7-2.6-4.7 2.6 1-5.3-4-3.7 5.4-.6z'
        fill={COLORS['badge-warning']}
      />
      <G stroke={COLORS.white} strokeLinecap='round'>
        <Path d='M47 19h56' strokeWidth={6} />
        <Path d='M46 30h34M17 94h40' strokeWidth={4} opacity={0.6} />
      </G>
    </G>
  )
}

function Passport(): ReactNode {
  return (
    <G transform='translate(206 4) rotate(14)'>
      <Rect {...PASSPORT_SHAPE} fill={COLORS.success} />
      <Path d='M9 0v150' stroke={COLORS.black} strokeWidth={1.5} opacity={0.2} />
      <G stroke={COLORS['warning-subtle']} strokeWidth={1.8} strokeLinecap='round' fill='none'>
        <Path d='M35 19h46' strokeWidth={5} />
        <Circle cx={58} cy={58} r={23} />
        <Ellipse cx={58} cy={58} rx={10} ry={23} />
        <Path d='M37 50h42M37 66h42' />
      </G>
    </G>
  )
}

function IdCard(): ReactNode {
  return (
    <G transform='translate(48 62)'>
      <Rect {...ID_CARD_SHAPE} stroke={COLORS.black} strokeWidth={7} opacity={0.03} />
      <Rect {...ID_CARD_SHAPE} stroke={COLORS.black} strokeWidth={2.5} opacity={0.06} />
      <Rect {...ID_CARD_SHAPE} fill='url(#card-background)' />
      {WAVE_OFFSETS.map(offset => (
        <Path
          key={offset}
          d={`M0 ${offset}q52 18 104 0t104 0`}
          stroke={COLORS.brand}
          strokeWidth={0.7}
          opacity={0.12}
          fill='none'
        />
      ))}
      <Path d='M0 29V11A11 11 0 0 1 11 0h186a11 11 0 0 1 11 11v18z' fill='url(#card-header)' />
      <Circle cx={189} cy={14.5} r={6} stroke={COLORS.white} strokeWidth={2} fill='none' />
      <Rect x={14} y={42} width={58} height={74} rx={7} fill={COLORS.white} />
      <G fill={COLORS['brand-light']} opacity={0.6}>
        <Circle cx={43} cy={70} r={14} />
        <Path d='M20 116v-4a23 23 0 0 1 46 0v4z' />
      </G>
      <G stroke={COLORS['brand-dark']} strokeLinecap='round' fill='none'>
        <Path d='M17 14.5h72' stroke={COLORS.white} strokeWidth={6} />
        <Path d='M86 47h24M86 72h20M150 72h20' strokeWidth={3} opacity={0.3} />
        <Path d='M87 57h72M87 82h44M151 82h38' strokeWidth={5.5} opacity={0.85} />
        <Path d='M87 111c7-18 14-17 13-6s8 3 12-3 3 12 12 5 6-4 11-1 10-1 15-4' strokeWidth={1.6} />
      </G>
    </G>
  )
}

/** Three fanned documents. */
export function WalletIllustration({ height }: { height: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width='100%' height={height} viewBox='0 0 320 212'>
        <Defs>
          <LinearGradient id='card-background' x1='0' y1='0' x2='1' y2='1'>
            <Stop offset={0.35} stopColor={COLORS['primary-subtle']} />
            <Stop offset={1} stopColor={COLORS['danger-subtle']} />
          </LinearGradient>
          <LinearGradient id='card-header' x1='0' y1='0' x2='1' y2='0'>
            <Stop offset={0} stopColor={COLORS['brand-light']} />
            <Stop offset={1} stopColor={COLORS.brand} />
          </LinearGradient>
          <RadialGradient id='card-shadow'>
            <Stop offset={0.4} stopColor={COLORS.black} stopOpacity={0.2} />
            <Stop offset={1} stopColor={COLORS.black} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={152} cy={188} rx={128} ry={24} fill='url(#card-shadow)' />
        <MembershipCard />
        <Passport />
        <IdCard />
      </Svg>
    </View>
  )
}
