import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft'
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye'
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash'
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus'
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SideName } from '@/domain/document-format'
import type { Rect } from '@/domain/geometry'
import { addDefaultRedaction, deleteRedaction } from '@/domain/side-redactions'
import { ToolButton } from '@/ui/ToolButton'

import { useShareJob } from '../share-job-context'

interface RedactionToolbarProps {
  sideName: SideName
  canExclude: boolean
  isExcluded: boolean
  /** Returns the part of the side that is on screen, in fractions of the side's size. */
  getVisibleArea(): Rect
}

export function RedactionToolbar({
  sideName,
  canExclude,
  isExcluded,
  getVisibleArea,
}: RedactionToolbarProps): ReactNode {
  const { t } = useTranslation()
  const { redactions, selectedIndex, undoStack } = useShareJob(job => job.sides[sideName])
  const setSideRedactions = useShareJob(job => job.setSideRedactions)
  const undoRedactionChange = useShareJob(job => job.undoRedactionChange)
  const setCopyOptions = useShareJob(job => job.setCopyOptions)
  return (
    <View className='flex-row'>
      <ToolButton
        icon={PlusIcon}
        label={t('share.redaction.addBox')}
        isDisabled={isExcluded}
        onPress={() =>
          setSideRedactions(sideName, addDefaultRedaction(redactions, getVisibleArea()))
        }
      />
      <ToolButton
        icon={ArrowUUpLeftIcon}
        label={t('common.undo')}
        isDisabled={isExcluded || undoStack.length === 0}
        onPress={() => undoRedactionChange(sideName)}
      />
      <ToolButton
        icon={TrashIcon}
        label={t('share.redaction.deleteBox')}
        isDisabled={isExcluded || selectedIndex === null}
        onPress={() => setSideRedactions(sideName, deleteRedaction(redactions, selectedIndex))}
      />
      {canExclude && (
        <ToolButton
          icon={isExcluded ? EyeIcon : EyeSlashIcon}
          label={isExcluded ? t('share.redaction.includeBack') : t('share.redaction.excludeBack')}
          onPress={() => setCopyOptions({ isBackIncluded: isExcluded })}
        />
      )}
    </View>
  )
}
