import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf'
import { ImageIcon } from 'phosphor-react-native/src/icons/Image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ExportFormat } from '@/domain/share-job'
import { IconChip } from '@/ui/IconChip'
import { OptionCard } from '@/ui/OptionCard'
import { RadioMark } from '@/ui/RadioMark'
import { Text } from '@/ui/Text'

import { useShareJob } from '../share-job-context'

const FORMAT_ICONS = { image: ImageIcon, pdf: FilePdfIcon }

interface FormatOptionProps {
  format: ExportFormat
  description: string
  badge?: ReactNode
  footer?: ReactNode
}

export function FormatOption({ format, description, badge, footer }: FormatOptionProps): ReactNode {
  const { t } = useTranslation()
  const isSelected = useShareJob(job => job.format === format)
  const setFileOptions = useShareJob(job => job.setFileOptions)
  return (
    <OptionCard isSelected={isSelected} onPress={() => setFileOptions({ format })} footer={footer}>
      <View className='flex-row items-center gap-3'>
        <IconChip icon={FORMAT_ICONS[format]} />
        <View className='flex-1'>
          <View className='flex-row flex-wrap items-center gap-x-2'>
            <Text variant='label'>{t(`share.format.${format}`)}</Text>
            {badge}
          </View>
          <Text variant='caption' color='muted'>
            {description}
          </Text>
        </View>
        <RadioMark isSelected={isSelected} />
      </View>
    </OptionCard>
  )
}
