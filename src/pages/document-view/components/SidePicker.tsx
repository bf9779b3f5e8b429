import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import type { DocumentSide } from '@/domain/document'
import { getSideSizeMm } from '@/domain/document-format'
import { SideThumbnail } from '@/pages/components/SideThumbnail'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'

const THUMBNAIL_SIZE = { width: 64, height: 40 }

interface SidePickerProps {
  sides: readonly DocumentSide[]
  selectedSide: DocumentSide
  onSelect(index: number): void
  onAddBack(): void
}

export function SidePicker({
  sides,
  selectedSide,
  onSelect,
  onAddBack,
}: SidePickerProps): ReactNode {
  const { t } = useTranslation()
  const { width, height } = getSideSizeMm(selectedSide)
  return (
    <View className='flex-row items-center gap-1.5'>
      <View
        role='radiogroup'
        aria-label={t('documentView.sidePicker')}
        className='flex-row gap-0.5'
      >
        {sides.map((side, index) => (
          <Pressable
            key={side.name}
            role='radio'
            aria-label={t(`common.sides.${side.name}`)}
            aria-checked={side === selectedSide}
            onPress={() => onSelect(index)}
            className={clsx(
              'min-w-12 items-center rounded-lg border-2 p-0.5 active:opacity-60',
              side === selectedSide ? 'border-primary' : 'border-primary/0',
            )}
          >
            <SideThumbnail side={side} maxSize={THUMBNAIL_SIZE} />
          </Pressable>
        ))}
      </View>
      {sides.length === 1 && (
        <Pressable
          role='button'
          aria-label={t('documentView.actions.addBack')}
          onPress={() => onAddBack()}
          className='min-h-11 flex-row items-center gap-1 rounded-lg border border-dashed border-muted/50 px-2.5 active:opacity-60'
        >
          <Icon icon={PlusIcon} color='primary' size={14} weight='bold' />
          <Text
            variant='captionStrong'
            color='primary'
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('common.sides.back')}
          </Text>
        </Pressable>
      )}
      <Text
        variant='caption'
        color='muted'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className='flex-1 text-right'
      >
        {t(`common.sides.${selectedSide.name}`)} · {t('common.sizeMm', { width, height })}
      </Text>
    </View>
  )
}
