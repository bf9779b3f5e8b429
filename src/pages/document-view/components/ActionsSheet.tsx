import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle'
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple'
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle'
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan'
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { SideName } from '@/domain/document-format'
import { ActionRow } from '@/ui/ListRow'
import { Sheet } from '@/ui/Sheet'

import type { DocumentSheetProps } from './document-sheet-props'

interface ActionsSheetProps extends DocumentSheetProps {
  onEdit(): void
  onScan(side: SideName): void
  onRemoveBack(): void
  onDelete(): void
}

export function ActionsSheet({
  document,
  isOpen,
  onClose,
  onEdit,
  onScan,
  onRemoveBack,
  onDelete,
}: ActionsSheetProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'documentView.actions' })
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <ActionRow icon={PencilSimpleIcon} title={t('edit')} onPress={onEdit} />
      <ActionRow icon={ScanIcon} title={t('rescan.front')} onPress={() => onScan('front')} />
      {document.back ? (
        <>
          <ActionRow icon={ScanIcon} title={t('rescan.back')} onPress={() => onScan('back')} />
          <ActionRow icon={MinusCircleIcon} title={t('removeBack')} onPress={onRemoveBack} />
        </>
      ) : (
        <ActionRow icon={PlusCircleIcon} title={t('addBack')} onPress={() => onScan('back')} />
      )}
      <ActionRow icon={TrashIcon} tone='danger' title={t('delete')} onPress={onDelete} />
    </Sheet>
  )
}
