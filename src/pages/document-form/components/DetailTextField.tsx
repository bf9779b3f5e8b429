import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_FIELD_LENGTHS } from '@/domain/document'
import { TextField } from '@/ui/TextField'
import type { TextInputProps } from '@/ui/TextInput'

import type { DocumentFormApi } from '../use-document-form'

type TextFieldName = keyof typeof MAX_FIELD_LENGTHS

interface DetailTextFieldProps extends TextInputProps {
  form: DocumentFormApi
  name: TextFieldName
  /** The field that the keyboard's Next key focuses. */
  nextName?: TextFieldName
}

export function DetailTextField({
  form,
  name,
  nextName,
  ...inputProps
}: DetailTextFieldProps): ReactNode {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name })
  const errorMessage =
    error?.type === 'too_big'
      ? t('documentForm.errors.tooLong', { maxLength: MAX_FIELD_LENGTHS[name] })
      : t('documentForm.errors.titleRequired')
  const nextKeyProps: TextInputProps | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  }

  return (
    <TextField
      ref={ref}
      label={t(`documentForm.fields.${name}`)}
      placeholder={name === 'title' ? undefined : t('documentForm.optional')}
      value={value ?? ''}
      error={error && errorMessage}
      onChangeText={onChange}
      onBlur={onBlur}
      {...nextKeyProps}
      {...inputProps}
    />
  )
}
