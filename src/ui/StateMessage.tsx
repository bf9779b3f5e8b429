import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import type { IconComponent } from './Icon'
import { IconChip } from './IconChip'
import { Text } from './Text'
import type { Tone } from './tones'

interface StateMessageProps {
  icon: IconComponent
  title: string
  message: string
  tone?: Tone
  /** Secondary actions, shown below the message. */
  children?: ReactNode
}

/** Fills the remaining space with an empty, denied or error state. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: StateMessageProps): ReactNode {
  return (
    <ScrollView
      className='flex-1'
      contentContainerClassName='grow items-center justify-center gap-5 px-8 py-6'
      keyboardShouldPersistTaps='handled'
      alwaysBounceVertical={false}
    >
      <IconChip icon={icon} tone={tone} size={80} />
      <View className='gap-2'>
        <Text role='heading' variant='title' className='text-center'>
          {title}
        </Text>
        <Text color='muted' className='text-center'>
          {message}
        </Text>
      </View>
      {children}
    </ScrollView>
  )
}
