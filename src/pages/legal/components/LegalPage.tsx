import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { Card } from '@/ui/Card'
import type { IconComponent } from '@/ui/Icon'
import { IconChip } from '@/ui/IconChip'
import { Screen } from '@/ui/Screen'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { Text } from '@/ui/Text'
import { useBottomPadding } from '@/ui/use-bottom-padding'

export function LegalPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation()
  const paddingBottom = useBottomPadding()
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScrollView>
        <View className='gap-3 px-4 pt-1' style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  )
}

interface LegalSectionProps {
  icon: IconComponent
  title: string
  body: string
  children?: ReactNode
}

export function LegalSection({ icon, title, body, children }: LegalSectionProps): ReactNode {
  return (
    <Card className='flex-row gap-3 p-4'>
      <IconChip icon={icon} size={40} />
      <View className='flex-1 gap-1'>
        <Text role='heading' variant='label'>
          {title}
        </Text>
        <Text variant='note' color='muted'>
          {body}
        </Text>
        {children}
      </View>
    </Card>
  )
}
