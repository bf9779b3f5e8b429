import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getDocumentSides, type WalletDocument } from '@/domain/document'
import type { SideName } from '@/domain/document-format'
import { getExpiryStatus } from '@/domain/expiry'
import { formatDisplayDate } from '@/localization/format-date'
import { useToday } from '@/pages/use-today'
import { Notice } from '@/ui/Notice'

export interface DocumentNoticesProps {
  document: WalletDocument
  /** The sides that can be shared. Empty while they load. */
  sideNames: readonly SideName[]
}

/** Warns that `document` has expired, and that one of its sides cannot be shared. */
export function DocumentNotices({ document, sideNames }: DocumentNoticesProps): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const { expiryDate } = document
  const missingSide = getDocumentSides(document).find(side => !sideNames.includes(side.name))
  return (
    <>
      {expiryDate !== null && getExpiryStatus(expiryDate, today) === 'expired' && (
        <Notice
          tone='warning'
          message={t('share.purpose.expired', { date: formatDisplayDate(expiryDate) })}
        />
      )}
      {sideNames.length > 0 && missingSide && (
        <Notice tone='warning' message={t(`share.purpose.sideUnavailable.${missingSide.name}`)} />
      )}
    </>
  )
}
