import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { Text } from '@/ui/Text'

import { useIsCompactLayout } from '../use-is-compact-layout'

export function StepHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const isCompact = useIsCompactLayout()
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
