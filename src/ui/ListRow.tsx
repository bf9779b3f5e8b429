import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon, type IconComponent } from './Icon'
import { IconChip } from './IconChip'
import { RadioMark } from './RadioMark'
import { Spinner } from './Spinner'
import { SwitchMark } from './SwitchMark'
import { Text } from './Text'
import type { Tone } from './tones'

interface RowContentProps {
  title: string
  /** Follows the title, or wraps below it. */
  badge?: ReactNode
  subtitle?: string
  icon?: IconComponent
  tone?: Tone
}

/** A row that is not interactive. */
export function ListRow({
  title,
  badge,
  subtitle,
  icon,
  tone = 'neutral',
  accessory,
}: RowContentProps & { accessory?: ReactNode }): ReactNode {
  return (
    <View className='min-h-14 flex-row items-center gap-3 py-2'>
      {icon && <IconChip icon={icon} tone={tone} size={40} />}
      <View className='flex-1'>
        <View className='flex-row flex-wrap items-center gap-x-2'>
          <Text
            variant='label'
            color={tone === 'danger' ? 'danger' : 'foreground'}
            className='shrink'
          >
            {title}
          </Text>
          {badge}
        </View>
        {subtitle !== undefined && (
          <Text variant='caption' color={tone === 'warning' ? 'warning' : 'muted'}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  )
}

interface ActionRowProps extends RowContentProps {
  onPress(): void
  isLoading?: boolean
}

export function ActionRow({
  onPress,
  isLoading = false,
  ...contentProps
}: ActionRowProps): ReactNode {
  const accessory = isLoading ? (
    <Spinner />
  ) : (
    <Icon icon={CaretRightIcon} color='muted' size={16} weight='bold' />
  )
  return (
    <Pressable
      role='button'
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => void onPress()}
      className='active:opacity-60'
    >
      <ListRow {...contentProps} accessory={accessory} />
    </Pressable>
  )
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean
  onPress(): void
}

export function RadioRow({ isSelected, onPress, ...contentProps }: RadioRowProps): ReactNode {
  return (
    <Pressable
      role='radio'
      aria-checked={isSelected}
      onPress={() => void onPress()}
      className='active:opacity-60'
    >
      <ListRow {...contentProps} accessory={<RadioMark isSelected={isSelected} />} />
    </Pressable>
  )
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean
  onChange(isOn: boolean): void
}

export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role='switch'
      aria-checked={isOn}
      onPress={() => void onChange(!isOn)}
      className='active:opacity-60'
    >
      <ListRow {...contentProps} accessory={<SwitchMark isOn={isOn} />} />
    </Pressable>
  )
}
