import type { SharePurpose } from '@/domain/share-job'
import { createStampText, type StampText } from '@/domain/stamp'
import { i18n } from '@/localization/i18n'

export function createLocalizedStampText(
  purpose: SharePurpose,
  recipientName: string,
  stampDate: string,
): StampText {
  const purposeLabel = i18n.t(`share.purposes.${purpose}`)
  const labels = {
    watermark: i18n.t('share.stamp.watermark'),
    linePurpose: i18n.t('share.stamp.linePurpose', { purpose: purposeLabel.toUpperCase() }),
    footerPurpose: i18n.t('share.stamp.footerPurpose', { purpose: purposeLabel }),
    disclaimer: i18n.t('share.stamp.disclaimer'),
  }
  return createStampText(labels, recipientName, stampDate)
}
