import { ImageIcon } from 'phosphor-react-native/src/icons/Image'
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { CaptureSource } from '@/route-types'
import { ActionRow } from '@/ui/ListRow'
import { Sheet } from '@/ui/Sheet'

const OPTIONS = [
  { source: 'camera', icon: ScanIcon },
  { source: 'import', icon: ImageIcon },
] as const

interface CaptureSourceSheetProps {
  isOpen: boolean
  title: string
  onSelect(source: CaptureSource): void
  onClose(): void
}

export function CaptureSourceSheet({
  onSelect,
  ...sheetProps
}: CaptureSourceSheetProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet {...sheetProps}>
      {OPTIONS.map(({ source, icon }) => (
        <ActionRow
          key={source}
          icon={icon}
          tone='primary'
          title={t(`wallet.sources.${source}.title`)}
          subtitle={t(`wallet.sources.${source}.subtitle`)}
          onPress={() => onSelect(source)}
        />
      ))}
    </Sheet>
  )
}
