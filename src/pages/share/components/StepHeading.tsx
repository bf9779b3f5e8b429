import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { Text } from '@/ui/Text'

/** On a shorter screen the title shrinks, to leave room for the card. */
const MIN_REGULAR_SCREEN_HEIGHT = 700

export function StepHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const isCompact = useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT
  // Steps replace each other within one screen, which a screen reader would not announce.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title)
  }, [title])

  return (
    <View className='gap-0.5 pt-1.5'>
      <Text role='heading' variant={isCompact ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text variant={isCompact ? 'caption' : 'body'} color='muted'>
        {subtitle}
      </Text>
    </View>
  )
}
