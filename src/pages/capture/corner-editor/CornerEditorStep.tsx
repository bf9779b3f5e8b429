import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getQuadOrientation } from '@/domain/crop'
import type { DocumentCrop, DocumentFormat } from '@/domain/document-format'
import { findOtherPage } from '@/domain/passport-pages'
import { getPhotoLimits } from '@/domain/quad-limits'
import type { WorkingImage } from '@/imaging/working-image'
import { Button } from '@/ui/Button'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { useLayoutSize } from '@/ui/use-layout-size'

import { FormatSwitch } from '../components/FormatSwitch'
import { EditorCanvas } from './components/EditorCanvas'
import { EditorToolbar } from './components/EditorToolbar'
import { PAGE_PICKER_HEIGHT_PT, PagePicker } from './components/PagePicker'
import { applyMove, applySnap, createEditorState } from './editor-state'
import { useEdgeSnap } from './use-edge-snap'

interface CornerEditorStepProps {
  /** Must stay the same while the step is mounted. */
  photo: WorkingImage
  /** What Auto restores. */
  detectedCrop: DocumentCrop | null
  /** An earlier result to open with, in place of `detectedCrop`. */
  initialCrop?: DocumentCrop
  /** Fixes the format, and hides its switch. */
  lockedFormat?: DocumentFormat
  /** Shows a spinner on Continue, and ignores edits. */
  isBusy?: boolean
  onConfirm(crop: DocumentCrop): void
  onBack?(): void
  onClose?(): void
}

export function CornerEditorStep({
  photo,
  detectedCrop,
  initialCrop,
  lockedFormat,
  isBusy = false,
  onConfirm,
  onBack,
  onClose,
}: CornerEditorStepProps): ReactNode {
  const { t } = useTranslation()
  const [viewSize, handleLayout] = useLayoutSize()
  const openingCrop = initialCrop ?? detectedCrop
  const [selectedFormat, setSelectedFormat] = useState(openingCrop?.format ?? 'ID1')
  const format = lockedFormat ?? selectedFormat
  const [state, setState] = useState(() => createEditorState(openingCrop?.quad, photo, format))
  const limits = useMemo(
    () => getPhotoLimits(photo, [...(detectedCrop?.quad ?? []), ...(initialCrop?.quad ?? [])]),
    [detectedCrop, initialCrop, photo],
  )
  useEdgeSnap({
    request: state.snapRequest,
    image: photo,
    limits,
    onSnap: snappedQuad => setState(current => applySnap(current, snappedQuad)),
  })

  const { quad } = state.outline
  return (
    <Screen>
      <ScreenHeader title={t('cornerEditor.title')} onBack={onBack} onClose={onClose} />
      <View className='flex-1' style={{ pointerEvents: isBusy ? 'none' : 'auto' }}>
        <View className='flex-1' onLayout={handleLayout}>
          {viewSize && (
            <EditorCanvas
              photo={photo}
              state={state}
              limits={limits}
              viewSize={viewSize}
              coveredHeightPt={format === 'ID3' ? PAGE_PICKER_HEIGHT_PT : 0}
              onMove={move => setState(current => applyMove(current, move))}
            />
          )}
          {format === 'ID3' && (
            <PagePicker
              outline={state.outline}
              photoSize={photo}
              otherPage={detectedCrop && findOtherPage(quad, detectedCrop, limits)}
              onChange={setState}
            />
          )}
        </View>
        <ScreenFooter>
          {!lockedFormat && <FormatSwitch value={format} onChange={setSelectedFormat} />}
          <EditorToolbar
            photoSize={photo}
            detectedQuad={detectedCrop?.quad}
            canUndo={state.history.length > 0}
            onChange={setState}
          />
          <Button
            label={t('common.continue')}
            isLoading={isBusy}
            onPress={() =>
              onConfirm({ quad, format, orientation: getQuadOrientation(quad, photo) })
            }
          />
        </ScreenFooter>
      </View>
    </Screen>
  )
}
