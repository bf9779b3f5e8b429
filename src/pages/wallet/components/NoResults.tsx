import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/ui/Button'
import { IconChip } from '@/ui/IconChip'
import { Text } from '@/ui/Text'

/** Compact and aligned to the top, because the keyboard is open when it appears. */
export function NoResults({ onShowAll }: { onShowAll(): void }): ReactNode {
  const { t } = useTranslation()
  return (
    <View aria-live='polite' className='items-center px-8 pt-6'>
      <IconChip icon={MagnifyingGlassIcon} size={64} />
      <Text role='heading' variant='title' className='pt-4 text-center'>
        {t('wallet.search.noResultsTitle')}
      </Text>
      <Text color='muted' className='max-w-64 pb-4 pt-1 text-center'>
        {t('wallet.search.noResultsMessage')}
      </Text>
      <Button
        label={t('wallet.search.showAll')}
        variant='subtle'
        size='small'
        onPress={onShowAll}
      />
    </View>
  )
}
