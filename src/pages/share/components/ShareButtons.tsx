import { ExportIcon } from 'phosphor-react-native/src/icons/Export'
import { PlayIcon } from 'phosphor-react-native/src/icons/Play'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PaperSize } from '@/domain/paper-size'
import { useRequirePro } from '@/pages/paywall/use-require-pro'
import { useIsPro } from '@/store/stores-context'
import { Button } from '@/ui/Button'

import { useShareJob } from '../share-job-context'
import { type StampedCopy, useShareCopy } from '../use-share-copy'

interface ShareButtonsProps {
  copy: StampedCopy
  paperSize: PaperSize
}

export function ShareButtons({ copy, paperSize }: ShareButtonsProps): ReactNode {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const requirePro = useRequirePro()
  const format = useShareJob(job => job.format)
  const imageLayout = useShareJob(job => job.imageLayout)
  const hasPdfReward = useShareJob(job => job.hasPdfReward)
  const { pendingTarget, shareCopy } = useShareCopy(copy, paperSize)
  const isBusy = pendingTarget !== null || copy.stampedSides === null

  if (format === 'pdf' && !isPro && !hasPdfReward) {
    return (
      <View className='flex-row flex-wrap gap-3'>
        <Button
          label={t('share.format.goPro')}
          variant='subtle'
          isDisabled={isBusy}
          onPress={() => requirePro('pdf', () => shareCopy({ format }))}
          className='grow'
        />
        <Button
          label={t('share.format.watchAd')}
          icon={PlayIcon}
          isLoading={isBusy}
          onPress={() => shareCopy({ format })}
          className='grow'
        />
      </View>
    )
  }

  if (format === 'image' && imageLayout === 'separate' && copy.stampedSides?.length === 2) {
    return (
      <View className='flex-row gap-3'>
        {copy.stampedSides.map(({ name }) => (
          <Button
            key={name}
            label={t(`share.format.shareSide.${name}`)}
            isLoading={pendingTarget?.sideName === name}
            onPress={() => shareCopy({ format, sideName: name })}
            className='flex-1'
          />
        ))}
      </View>
    )
  }

  return (
    <Button
      label={t('share.format.share')}
      icon={ExportIcon}
      isLoading={isBusy}
      onPress={() => shareCopy({ format })}
    />
  )
}
