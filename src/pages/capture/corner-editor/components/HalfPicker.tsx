import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import type { HalfName, QuadHalf } from '@/domain/crop'
import type { Quad } from '@/domain/geometry'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Text } from '@/ui/Text'

export const HALF_PICKER_HEIGHT_PT = 52

const GLYPH_FILL_CLASS_NAMES: Record<HalfName, string> = {
  top: 'h-1/2',
  bottom: 'mt-auto h-1/2',
  left: 'h-full w-1/2',
  right: 'ml-auto h-full w-1/2',
}
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE, numberOfLines: 1 }

interface HalfOptionProps {
  name: HalfName
  isSelected: boolean
  onPress(): void
}

function HalfOption({ name, isSelected, onPress }: HalfOptionProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Pressable
      role='radio'
      aria-label={t(`cornerEditor.halves.actions.${name}`)}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'h-11 flex-row items-center gap-1.5 rounded-control border px-2.5 active:opacity-60',
        isSelected ? 'border-primary bg-primary-subtle' : 'border-fill bg-fill',
      )}
    >
      <View className='h-4 w-4 overflow-hidden rounded border-[1.5px] border-foreground'>
        <View className={clsx('bg-foreground', GLYPH_FILL_CLASS_NAMES[name])} />
      </View>
      <Text variant='captionStrong' {...TEXT_PROPS}>
        {t(`cornerEditor.halves.names.${name}`)}
      </Text>
    </Pressable>
  )
}

interface HalfPickerProps {
  halves: readonly QuadHalf[]
  currentQuad: Quad
  onSelect(half: QuadHalf): void
}

/** Lies over the bottom of the photo, so that changing the format does not resize the canvas. */
export function HalfPicker({ halves, currentQuad, onSelect }: HalfPickerProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      className='absolute inset-x-0 bottom-0 flex-row items-center gap-2 bg-background px-4 pt-2'
      style={{ height: HALF_PICKER_HEIGHT_PT }}
    >
      <View accessible className='flex-1'>
        <Text variant='captionStrong' adjustsFontSizeToFit {...TEXT_PROPS}>
          {t('cornerEditor.halves.question')}
        </Text>
        <Text variant='caption' color='muted' adjustsFontSizeToFit {...TEXT_PROPS}>
          {t('cornerEditor.halves.instruction')}
        </Text>
      </View>
      <View
        role='radiogroup'
        aria-label={t('cornerEditor.halves.label')}
        className='flex-row gap-2'
      >
        {halves.map(half => (
          <HalfOption
            key={half.name}
            name={half.name}
            isSelected={half.quad === currentQuad}
            onPress={() => onSelect(half)}
          />
        ))}
      </View>
    </View>
  )
}
