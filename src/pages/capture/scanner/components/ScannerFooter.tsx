import { ImageIcon } from 'phosphor-react-native/src/icons/Image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getShownFormat } from '@/store/scanner-store'
import { Button } from '@/ui/Button'
import { IconButton } from '@/ui/IconButton'
import { ScreenFooter } from '@/ui/ScreenFooter'

import { FormatSwitch } from '../../components/FormatSwitch'
import { useScannerState, useScannerStore } from '../scanner-context'

interface ScannerFooterProps {
  canChangeFormat: boolean
  onImport(): void
  onSkip?(): void
}

export function ScannerFooter({
  canChangeFormat,
  onImport,
  onSkip,
}: ScannerFooterProps): ReactNode {
  const { t } = useTranslation()
  const store = useScannerStore()
  const format = useScannerState(getShownFormat)
  const importProps = { icon: ImageIcon, label: t('scanner.importPhoto'), onPress: onImport }

  return (
    <ScreenFooter className='flex-row items-center'>
      {canChangeFormat || onSkip ? (
        <IconButton {...importProps} />
      ) : (
        <Button {...importProps} variant='neutral' size='small' className='flex-1' />
      )}
      {canChangeFormat && (
        <FormatSwitch
          value={format}
          onChange={fixedFormat => store.setState({ fixedFormat })}
          className='flex-1'
        />
      )}
      {onSkip && (
        <Button
          label={t('scanner.skip')}
          variant='neutral'
          size='small'
          onPress={onSkip}
          className='grow'
        />
      )}
    </ScreenFooter>
  )
}
