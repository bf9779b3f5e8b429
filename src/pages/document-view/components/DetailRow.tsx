import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconComponent } from '@/ui/Icon'
import { Text } from '@/ui/Text'

interface DetailRowProps {
  label: string
  value: string
  hint?: string
  icon?: IconComponent
}

export function DetailRow({ label, value, hint, icon }: DetailRowProps): ReactNode {
  return (
    <View className='min-h-11 flex-row items-center gap-2 py-1'>
      <View className='max-w-[50%] pr-2'>
        <Text color='muted'>{label}</Text>
        {hint !== undefined && (
          <Text variant='caption' color='muted' className='-mt-0.5'>
            {hint}
          </Text>
        )}
      </View>
      <Text variant='label' className='min-w-0 flex-1 text-right'>
        {value}
      </Text>
      {icon && <Icon icon={icon} color='primary' size={20} />}
    </View>
  )
}
