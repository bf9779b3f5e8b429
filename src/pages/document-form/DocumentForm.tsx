import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, View } from 'react-native'

import type { DocumentDetails } from '@/domain/document'
import { Button } from '@/ui/Button'
import { FormLayout } from '@/ui/FormLayout'
import { Screen } from '@/ui/Screen'
import { ScreenHeader } from '@/ui/ScreenHeader'

import { CountryField } from './components/CountryField'
import { DetailTextField } from './components/DetailTextField'
import { ExpiryDateField } from './components/ExpiryDateField'
import { type SidePreview, SidePreviews } from './components/SidePreviews'
import { TypeField } from './components/TypeField'
import type { DocumentFormApi } from './use-document-form'
import { useFormSubmission } from './use-form-submission'

/** Fits a date and its clear button. Two narrower columns wrap into two rows. */
const MIN_COLUMN_WIDTH = 156

interface DocumentFormProps {
  form: DocumentFormApi
  title: string
  sides: readonly SidePreview[]
  /** When it rejects, the form shows an error and keeps its values. */
  onSubmit(details: DocumentDetails): Promise<void>
  onBack(): void
}

export function DocumentForm({
  form,
  title,
  sides,
  onSubmit,
  onBack,
}: DocumentFormProps): ReactNode {
  const { t } = useTranslation()
  const { isSubmitting, submitForm } = useFormSubmission(form, onSubmit)
  const columnStyle = { flexBasis: MIN_COLUMN_WIDTH * PixelRatio.getFontScale() }

  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <FormLayout
        footer={
          <Button label={t('documentForm.save')} isLoading={isSubmitting} onPress={submitForm} />
        }
      >
        <SidePreviews sides={sides} />
        <TypeField form={form} />
        <DetailTextField form={form} name='title' nextName='holderName' />
        <DetailTextField
          form={form}
          name='holderName'
          nextName='number'
          autoCapitalize='words'
          autoComplete='name'
          autoCorrect={false}
        />
        <DetailTextField
          form={form}
          name='number'
          nextName='notes'
          autoCapitalize='characters'
          autoComplete='off'
          autoCorrect={false}
          importantForAutofill='no'
          spellCheck={false}
        />
        <View className='flex-row flex-wrap gap-3'>
          <View className='shrink grow-[9]' style={columnStyle}>
            <CountryField form={form} />
          </View>
          <View className='shrink grow' style={columnStyle}>
            <ExpiryDateField form={form} />
          </View>
        </View>
        <DetailTextField form={form} name='notes' multiline textAlignVertical='top' />
      </FormLayout>
    </Screen>
  )
}
