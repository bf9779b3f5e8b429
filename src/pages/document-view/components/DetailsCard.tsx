import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { DocumentDetails } from '@/domain/document'
import { getExpiryStatus } from '@/domain/expiry'
import { getCountryName } from '@/localization/countries'
import { formatDisplayDate } from '@/localization/format-date'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Text } from '@/ui/Text'

import { DetailRow } from './DetailRow'
import { NumberRow } from './NumberRow'

interface DetailsCardProps {
  details: DocumentDetails
  today: string
  onEdit(): void
}

/** Lists the details that have a value. */
export function DetailsCard({ details, today, onEdit }: DetailsCardProps): ReactNode {
  const { t } = useTranslation()
  const { type, holderName, number, issueCountry, expiryDate, notes } = details
  const isExpired = getExpiryStatus(expiryDate, today) === 'expired'
  return (
    <Card className='px-4 pt-2'>
      <DetailRow label={t('documentView.details.type')} value={t(`documentForm.types.${type}`)} />
      {holderName !== null && (
        <DetailRow label={t('documentView.details.holderName')} value={holderName} />
      )}
      {number !== null && <NumberRow number={number} />}
      {issueCountry !== null && (
        <DetailRow
          label={t('documentView.details.issueCountry')}
          value={getCountryName(issueCountry)}
        />
      )}
      {expiryDate !== null && (
        <DetailRow
          label={t(isExpired ? 'documentView.details.expired' : 'documentView.details.expires')}
          value={formatDisplayDate(expiryDate)}
        />
      )}
      {notes !== null && (
        <View className='gap-1 py-2.5'>
          <Text color='muted'>{t('documentView.details.notes')}</Text>
          <Text>{notes}</Text>
        </View>
      )}
      <View className='mt-1.5 border-t border-fill py-1'>
        <Button
          label={t('documentView.actions.edit')}
          icon={PencilSimpleIcon}
          variant='plain'
          size='small'
          onPress={onEdit}
        />
      </View>
    </Card>
  )
}
