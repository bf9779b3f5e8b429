import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise'
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft'
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut'
import { MagicWandIcon } from 'phosphor-react-native/src/icons/MagicWand'
import type { Dispatch, ReactNode, SetStateAction } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { createFullImageQuad, type Quad, type Size } from '@/domain/geometry'
import { ToolButton } from '@/ui/ToolButton'

import { applyQuad, applyRotation, type EditorState, undoChange } from '../editor-state'

interface EditorToolbarProps {
  photoSize: Size
  detectedQuad: Quad | undefined
  canUndo: boolean
  onChange: Dispatch<SetStateAction<EditorState>>
}

export function EditorToolbar({
  photoSize,
  detectedQuad,
  canUndo,
  onChange,
}: EditorToolbarProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className='-mx-4 flex-row'>
      <ToolButton
        icon={MagicWandIcon}
        label={t('cornerEditor.tools.auto')}
        isDisabled={!detectedQuad}
        onPress={() => detectedQuad && onChange(state => applyQuad(state, detectedQuad))}
      />
      <ToolButton
        icon={CornersOutIcon}
        label={t('cornerEditor.tools.wholePhoto')}
        onPress={() => onChange(state => applyQuad(state, createFullImageQuad(photoSize)))}
      />
      <ToolButton
        icon={ArrowClockwiseIcon}
        label={t('cornerEditor.tools.rotate')}
        onPress={() => onChange(applyRotation)}
      />
      <ToolButton
        icon={ArrowUUpLeftIcon}
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={() => onChange(undoChange)}
      />
    </View>
  )
}
