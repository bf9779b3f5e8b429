import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import type { HalfName } from '@/domain/passport-pages'

import { PageButton } from './PageButton'

const GLYPH_FILL_CLASS_NAMES: Record<HalfName, string> = {
  top: 'h-1/2',
  bottom: 'mt-auto h-1/2',
  left: 'h-full w-1/2',
  right: 'ml-auto h-full w-1/2',
}

interface HalfOptionProps {
  name: HalfName
  isSelected: boolean
  onPress(): void
}

export function HalfOption({ name, isSelected, onPress }: HalfOptionProps): ReactNode {
  const { t } = useTranslation()
  return (
    <PageButton
      role='radio'
      aria-label={t(`cornerEditor.halves.actions.${name}`)}
      aria-checked={isSelected}
      label={t(`cornerEditor.halves.names.${name}`)}
      onPress={onPress}
    >
      <View className='h-4 w-4 overflow-hidden rounded border-[1.5px] border-foreground'>
        <View className={clsx('bg-foreground', GLYPH_FILL_CLASS_NAMES[name])} />
      </View>
    </PageButton>
  )
}
