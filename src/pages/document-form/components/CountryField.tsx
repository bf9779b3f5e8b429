import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getCountryName } from '@/localization/countries'
import { PickerField } from '@/ui/PickerField'
import { Sheet } from '@/ui/Sheet'

import type { DocumentFormApi } from '../use-document-form'
import { CountryList } from './CountryList'

export function CountryField({ form }: { form: DocumentFormApi }): ReactNode {
  const { t } = useTranslation()
  const { field } = useController({ control: form.control, name: 'issueCountry' })
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectCountry(code: string | null): void {
    field.onChange(code)
    setIsSheetOpen(false)
  }

  return (
    <>
      <PickerField
        label={t('documentForm.fields.issueCountry')}
        value={field.value && getCountryName(field.value)}
        placeholder={t('documentForm.optional')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        isFullHeight
        title={t('documentForm.country.sheetTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <CountryList selectedCode={field.value} onSelect={selectCountry} />
      </Sheet>
    </>
  )
}
