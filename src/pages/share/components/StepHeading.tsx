import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { Text } from '@/ui/Text'

import { useIsShortScreen } from '../use-is-short-screen'

export function StepHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const isShortScreen = useIsShortScreen()
  // Steps replace each other within one screen, which a screen reader would not announce.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title)
  }, [title])

  return (
    <View className='gap-0.5 pt-1.5'>
      <Text role='heading' variant={isShortScreen ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text variant={isShortScreen ? 'caption' : 'body'} color='muted'>
        {subtitle}
      </Text>
    </View>
  )
}
