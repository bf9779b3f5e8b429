import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook'
import { CarIcon } from 'phosphor-react-native/src/icons/Car'
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards'
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe'
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap'
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge'
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard'
import { StarIcon } from 'phosphor-react-native/src/icons/Star'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DOCUMENT_TYPES, type DocumentType } from '@/domain/document'
import type { IconComponent } from '@/ui/Icon'
import { RadioRow } from '@/ui/ListRow'
import { PickerField } from '@/ui/PickerField'
import { Sheet } from '@/ui/Sheet'

import { type DocumentFormApi, setDocumentType } from '../use-document-form'

const ICONS: Record<DocumentType, IconComponent> = {
  id_card: IdentificationCardIcon,
  passport: GlobeIcon,
  driver_license: CarIcon,
  business_card: AddressBookIcon,
  student_id: GraduationCapIcon,
  employee_badge: IdentificationBadgeIcon,
  membership_card: StarIcon,
  other: CardsIcon,
}

export function TypeField({ form }: { form: DocumentFormApi }): ReactNode {
  const { t } = useTranslation()
  const selectedType = useWatch({ control: form.control, name: 'type' })
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectType(type: DocumentType): void {
    setDocumentType(form, type)
    setIsSheetOpen(false)
  }

  return (
    <>
      <PickerField
        label={t('documentForm.fields.type')}
        value={t(`documentForm.types.${selectedType}`)}
        leadingIcon={ICONS[selectedType]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('documentForm.typeSheetTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        {DOCUMENT_TYPES.map(type => (
          <RadioRow
            key={type}
            icon={ICONS[type]}
            tone={type === selectedType ? 'primary' : 'neutral'}
            title={t(`documentForm.types.${type}`)}
            isSelected={type === selectedType}
            onPress={() => selectType(type)}
          />
        ))}
      </Sheet>
    </>
  )
}
