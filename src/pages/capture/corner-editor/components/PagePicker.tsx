import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import type { Quad, Size } from '@/domain/geometry'
import { splitQuad } from '@/domain/passport-pages'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'

import { applyHalf, applyPage, type EditorState, type Outline } from '../editor-state'
import { HalfOption } from './HalfOption'
import { PageButton } from './PageButton'

export const PAGE_PICKER_HEIGHT_PT = 52

/** A narrower screen has no room for a caption between the three buttons. */
const MIN_CAPTION_SCREEN_WIDTH_PT = 375

const PROMPT_TEXT_PROPS = {
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  numberOfLines: 1,
}

function HalvesPrompt(): ReactNode {
  const { t } = useTranslation()
  return (
    <View accessible className='flex-1'>
      <Text variant='captionStrong' {...PROMPT_TEXT_PROPS}>
        {t('cornerEditor.halves.question')}
      </Text>
      <Text variant='caption' color='muted' {...PROMPT_TEXT_PROPS}>
        {t('cornerEditor.halves.instruction')}
      </Text>
    </View>
  )
}

interface PagePickerProps {
  outline: Outline
  photoSize: Size
  otherPage: Quad | null
  onChange(updateState: (state: EditorState) => EditorState): void
}

/** Lies over the bottom of the photo, so that changing the format does not resize the canvas. */
export function PagePicker({
  outline,
  photoSize,
  otherPage,
  onChange,
}: PagePickerProps): ReactNode {
  const { t } = useTranslation()
  const hasRoomForCaption = useSafeAreaFrame().width >= MIN_CAPTION_SCREEN_WIDTH_PT
  const halves = outline.halves ?? splitQuad(outline.quad, photoSize)
  return (
    <View
      className='absolute inset-x-0 bottom-0 flex-row items-center justify-between gap-1.5 bg-background px-4 pt-2'
      style={{ height: PAGE_PICKER_HEIGHT_PT }}
    >
      {otherPage ? (
        <PageButton
          role='button'
          label={t('cornerEditor.otherPage')}
          onPress={() => onChange(state => applyPage(state, otherPage))}
        >
          <Icon icon={ArrowsDownUpIcon} size={16} weight='bold' />
        </PageButton>
      ) : (
        <HalvesPrompt />
      )}
      {otherPage && hasRoomForCaption && (
        <Text variant='caption' color='muted' className='flex-1 text-right' {...PROMPT_TEXT_PROPS}>
          {t('cornerEditor.halves.caption')}
        </Text>
      )}
      <View
        role='radiogroup'
        aria-label={t('cornerEditor.halves.label')}
        className='flex-row gap-1.5'
      >
        {halves.map(half => (
          <HalfOption
            key={half.name}
            name={half.name}
            isSelected={half.quad === outline.quad}
            onPress={() => onChange(state => applyHalf(state, half, halves))}
          />
        ))}
      </View>
    </View>
  )
}
