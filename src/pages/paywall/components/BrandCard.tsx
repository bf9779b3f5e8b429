import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { usePalette } from '@/theme/ThemeScope'
import { Icon, type IconComponent } from '@/ui/Icon'
import { Text } from '@/ui/Text'

interface BrandCardProps {
  icon: IconComponent
  title: string
  subtitle: string
  accessory?: ReactNode
  footer?: ReactNode
}

export function BrandCard({ icon, title, subtitle, accessory, footer }: BrandCardProps): ReactNode {
  const palette = usePalette()
  return (
    <View className='overflow-hidden rounded-card bg-brand'>
      <LinearGradient
        colors={[palette.brand, palette['brand-dark']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className='flex-row items-center gap-3 p-4'>
        <Icon icon={icon} color='white' size={40} weight='fill' />
        <View className='flex-1'>
          <Text variant='heading' color='white'>
            {title}
          </Text>
          <Text variant='caption' color='white'>
            {subtitle}
          </Text>
        </View>
        {accessory}
      </View>
      {footer}
    </View>
  )
}
