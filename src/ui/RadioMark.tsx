import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle'
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle'
import type { ReactNode } from 'react'

import { Icon } from './Icon'

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon icon={CheckCircleIcon} color='primary' size={26} weight='fill' />
  ) : (
    <Icon icon={CircleIcon} color='muted' size={26} weight='light' />
  )
}
