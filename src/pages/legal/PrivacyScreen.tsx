import { lightFormat } from 'date-fns/lightFormat'
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash'
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile'
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash'
import { ImageIcon } from 'phosphor-react-native/src/icons/Image'
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets'
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { useStores } from '@/store/stores-context'
import { Text } from '@/ui/Text'

import { LegalPage, LegalSection } from './components/LegalPage'

const SECTIONS = [
  { key: 'onPhone', icon: DeviceMobileIcon },
  { key: 'backups', icon: CloudSlashIcon },
  { key: 'protection', icon: ShieldCheckIcon },
  { key: 'copies', icon: ImageIcon },
  { key: 'tracking', icon: EyeSlashIcon },
] as const

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation()
  const entries = useStore(useStores().diagnosticsStore, state => state.entries)
  const logLines = entries.map(
    ({ time, operation, errorName }) =>
      `${lightFormat(time, 'HH:mm')} · ${operation} · ${errorName}`,
  )

  return (
    <LegalPage title={t('legal.privacy.title')}>
      {SECTIONS.map(({ key, icon }) => (
        <LegalSection
          key={key}
          icon={icon}
          title={t(`legal.privacy.${key}.title`)}
          body={t(`legal.privacy.${key}.body`)}
        />
      ))}
      <LegalSection
        icon={ListBulletsIcon}
        title={t('legal.privacy.diagnostics.title')}
        body={t('legal.privacy.diagnostics.body')}
      >
        <Text variant='caption' selectable>
          {logLines.length > 0 ? logLines.join('\n') : t('legal.privacy.diagnostics.empty')}
        </Text>
      </LegalSection>
    </LegalPage>
  )
}
