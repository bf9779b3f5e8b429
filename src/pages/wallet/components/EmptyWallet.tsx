import { ImageIcon } from 'phosphor-react-native/src/icons/Image'
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan'
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, ScrollView, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { clampNumber } from '@/domain/geometry'
import type { CaptureSource } from '@/route-types'
import { Button } from '@/ui/Button'
import { Card } from '@/ui/Card'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'

import { WalletIllustration } from './WalletIllustration'

/** The header, text, buttons and tab bar. The illustration takes the rest of the screen. */
const RESERVED_HEIGHT = 510
const MIN_ILLUSTRATION_HEIGHT = 96
const MAX_ILLUSTRATION_HEIGHT = 212

interface EmptyWalletProps {
  notices: ReactNode
  onAdd(source: CaptureSource): void
}

export function EmptyWallet({ notices, onAdd }: EmptyWalletProps): ReactNode {
  const { t } = useTranslation()
  const illustrationHeight = clampNumber(
    useSafeAreaFrame().height - RESERVED_HEIGHT * PixelRatio.getFontScale(),
    MIN_ILLUSTRATION_HEIGHT,
    MAX_ILLUSTRATION_HEIGHT,
  )
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName='grow justify-center gap-3 px-4 pb-6'
    >
      {notices}
      <Card className='gap-3 p-4'>
        <WalletIllustration height={illustrationHeight} />
        <View className='gap-1.5 pb-2'>
          <Text role='heading' variant='title' className='text-center'>
            {t('wallet.empty.title')}
          </Text>
          <Text color='muted' className='text-center'>
            {t('wallet.empty.message')}
          </Text>
        </View>
        <Button
          label={t('wallet.sources.camera.title')}
          icon={ScanIcon}
          onPress={() => onAdd('camera')}
        />
        <Button
          label={t('wallet.sources.import.title')}
          icon={ImageIcon}
          variant='subtle'
          onPress={() => onAdd('import')}
        />
      </Card>
      <View className='flex-row items-center justify-center gap-1.5'>
        <Icon icon={ShieldCheckIcon} color='muted' size={16} />
        <Text variant='caption' color='muted' className='shrink'>
          {t('wallet.empty.privacy')}
        </Text>
      </View>
    </ScrollView>
  )
}
