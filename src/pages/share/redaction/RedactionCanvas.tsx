import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import type { SideRedactions } from '@/domain/side-redactions'

import { FullResolutionImage } from '../components/FullResolutionImage'
import { getRectStyle } from '../get-rect-style'
import { useShareJob } from '../share-job-context'
import type { LoadedSide } from '../use-source-sides'
import { AccessibleRedaction } from './AccessibleRedaction'
import { RedactionBox, SelectionFrame } from './RedactionBox'
import { useRedactionGestures } from './use-redaction-gestures'
import type { SideZoom } from './use-side-zoom'

export function RedactionCanvas({ side, zoom }: { side: LoadedSide; zoom: SideZoom }): ReactNode {
  const { t } = useTranslation()
  const sideState = useShareJob(job => job.sides[side.name])
  const setSideRedactions = useShareJob(job => job.setSideRedactions)
  const commitChange = (next: SideRedactions): void => setSideRedactions(side.name, next)
  const { editGesture, draft } = useRedactionGestures(sideState, zoom.zoomedSideRect, commitChange)
  // The extra view shows the box that is being drawn, without a React render.
  const boxViewCount = sideState.redactions.length + 1

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(zoom.pinchGesture, zoom.doubleTapGesture, editGesture)}
    >
      <View collapsable={false} className='absolute inset-0 overflow-hidden'>
        <Animated.View style={[StyleSheet.absoluteFill, zoom.contentStyle]}>
          <View
            accessible
            role='img'
            aria-label={t(`common.sideTitles.${side.name}`)}
            style={getRectStyle(zoom.sideRect)}
          >
            <FullResolutionImage uri={side.sourceUri} />
          </View>
          {Array.from({ length: boxViewCount }, (_, index) => (
            <RedactionBox key={index} index={index} draft={draft} sideRect={zoom.sideRect}>
              <AccessibleRedaction index={index} sideState={sideState} onChange={commitChange} />
            </RedactionBox>
          ))}
        </Animated.View>
        <SelectionFrame draft={draft} zoomedSideRect={zoom.zoomedSideRect} />
      </View>
    </GestureDetector>
  )
}
