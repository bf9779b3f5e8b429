import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise'
import { CardholderIcon } from 'phosphor-react-native/src/icons/Cardholder'
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass'
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard'
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity'
import { StampIcon } from 'phosphor-react-native/src/icons/Stamp'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LegalPage, LegalSection } from './components/LegalPage'

const SECTIONS = [
  { key: 'copies', icon: StampIcon },
  { key: 'use', icon: IdentificationCardIcon },
  { key: 'subscription', icon: ArrowsClockwiseIcon },
  { key: 'lifetime', icon: InfinityIcon },
  { key: 'lapse', icon: HourglassIcon },
  { key: 'originals', icon: CardholderIcon },
] as const

export function TermsScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <LegalPage title={t('legal.terms.title')}>
      {SECTIONS.map(({ key, icon }) => (
        <LegalSection
          key={key}
          icon={icon}
          title={t(`legal.terms.${key}.title`)}
          body={t(`legal.terms.${key}.body`)}
        />
      ))}
    </LegalPage>
  )
}
