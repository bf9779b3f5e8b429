import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'
import { useLayoutSize } from '@/ui/use-layout-size'

import { useShareJob } from '../share-job-context'
import type { LoadedSide } from '../use-source-sides'
import { RedactionCanvas } from './RedactionCanvas'
import { RedactionToolbar } from './RedactionToolbar'
import { useSideZoom } from './use-side-zoom'

const UNMEASURED_SIZE = { width: 0, height: 0 }

function ExcludedSideMessage(): ReactNode {
  const { t } = useTranslation()
  return (
    <View className='flex-1 items-center justify-center gap-2 px-4'>
      <Icon icon={EyeSlashIcon} color='muted' size={40} weight='light' />
      <Text variant='label' color='muted' className='text-center'>
        {t('share.redaction.excludedBackMessage')}
      </Text>
    </View>
  )
}

interface RedactionEditorProps {
  side: LoadedSide
  /** True for the back of a document whose front is shared. */
  canExclude: boolean
}

export function RedactionEditor({ side, canExclude }: RedactionEditorProps): ReactNode {
  const isExcluded = useShareJob(job => canExclude && !job.isBackIncluded)
  const [viewSize, handleLayout] = useLayoutSize()
  const zoom = useSideZoom(side, viewSize ?? UNMEASURED_SIZE)
  return (
    <>
      <View className='-mx-4 min-h-[164px] flex-1 bg-fill' onLayout={handleLayout}>
        {isExcluded ? (
          <ExcludedSideMessage />
        ) : (
          viewSize && <RedactionCanvas side={side} zoom={zoom} />
        )}
      </View>
      <RedactionToolbar
        sideName={side.name}
        canExclude={canExclude}
        isExcluded={isExcluded}
        getVisibleArea={zoom.getVisibleArea}
      />
    </>
  )
}
