import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/ui/Text'

export function SectionHeader({ title, count }: { title: string; count?: number }): ReactNode {
  return (
    <View className='flex-row items-center justify-between gap-3'>
      <Text role='heading' variant='heading' className='shrink'>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant='caption' color='muted'>
          {count}
        </Text>
      )}
    </View>
  )
}
