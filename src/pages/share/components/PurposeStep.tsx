import { BankIcon } from 'phosphor-react-native/src/icons/Bank'
import { BedIcon } from 'phosphor-react-native/src/icons/Bed'
import { BriefcaseIcon } from 'phosphor-react-native/src/icons/Briefcase'
import { KeyIcon } from 'phosphor-react-native/src/icons/Key'
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_RECIPIENT_NAME_LENGTH, SHARE_PURPOSES, type SharePurpose } from '@/domain/share-job'
import { Button } from '@/ui/Button'
import { FormLayout } from '@/ui/FormLayout'
import type { IconComponent } from '@/ui/Icon'
import { IconChip } from '@/ui/IconChip'
import { Notice } from '@/ui/Notice'
import { OptionCard } from '@/ui/OptionCard'
import { RadioMark } from '@/ui/RadioMark'
import { Text } from '@/ui/Text'
import { TextField } from '@/ui/TextField'

import { useShareJob } from '../share-job-context'
import { DocumentNotices, type DocumentNoticesProps } from './DocumentNotices'
import { StepHeading } from './StepHeading'

const PURPOSE_ICONS: Record<SharePurpose, IconComponent> = {
  bank: BankIcon,
  hotel: BedIcon,
  renting: KeyIcon,
  job: BriefcaseIcon,
}

function PurposeOption({ purpose }: { purpose: SharePurpose }): ReactNode {
  const { t } = useTranslation()
  const isSelected = useShareJob(job => job.purpose === purpose)
  const setCopyOptions = useShareJob(job => job.setCopyOptions)
  return (
    <OptionCard
      isSelected={isSelected}
      onPress={() => setCopyOptions({ purpose })}
      className='grow basis-2/5'
    >
      <View className='flex-row items-center justify-between pb-4'>
        <IconChip icon={PURPOSE_ICONS[purpose]} />
        {isSelected && <RadioMark isSelected />}
      </View>
      <Text variant='heading'>{t(`share.purposes.${purpose}`)}</Text>
    </OptionCard>
  )
}

interface PurposeStepProps extends DocumentNoticesProps {
  onContinue(): void
}

export function PurposeStep({ document, sideNames, onContinue }: PurposeStepProps): ReactNode {
  const { t } = useTranslation()
  const purpose = useShareJob(job => job.purpose)
  const recipientName = useShareJob(job => job.recipientName)
  const setCopyOptions = useShareJob(job => job.setCopyOptions)
  const canContinue = purpose !== null && sideNames.length > 0
  return (
    <FormLayout
      footer={
        <Button label={t('common.continue')} isDisabled={!canContinue} onPress={onContinue} />
      }
    >
      <StepHeading title={t('share.purpose.title')} subtitle={t('share.purpose.subtitle')} />
      <DocumentNotices document={document} sideNames={sideNames} />
      <View
        role='radiogroup'
        aria-label={t('share.purpose.title')}
        className='flex-row flex-wrap gap-3'
      >
        {SHARE_PURPOSES.map(option => (
          <PurposeOption key={option} purpose={option} />
        ))}
      </View>
      <TextField
        label={t('share.purpose.recipientLabel')}
        placeholder={t('share.purpose.recipientPlaceholder')}
        value={recipientName}
        maxLength={MAX_RECIPIENT_NAME_LENGTH}
        autoCapitalize='words'
        autoComplete='off'
        autoCorrect={false}
        returnKeyType='done'
        onChangeText={text => setCopyOptions({ recipientName: text })}
      />
      {purpose !== null && (
        <Notice icon={LightbulbIcon} message={t(`share.purpose.advice.${purpose}`)} />
      )}
    </FormLayout>
  )
}
