import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DOCUMENT_FORMATS, type DocumentFormat } from '@/domain/document-format'
import { SegmentedControl } from '@/ui/SegmentedControl'

interface FormatSwitchProps {
  value: DocumentFormat
  onChange(format: DocumentFormat): void
  className?: string
}

export function FormatSwitch(props: FormatSwitchProps): ReactNode {
  const { t } = useTranslation()
  const options = DOCUMENT_FORMATS.map(value => ({ value, label: t(`common.formats.${value}`) }))
  return <SegmentedControl label={t('common.formatLabel')} options={options} {...props} />
}
