import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile'
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon'
import { SunIcon } from 'phosphor-react-native/src/icons/Sun'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type Appearance, APPEARANCES } from '@/domain/settings'
import { useSettingsStore } from '@/store/stores-context'
import { ActionRow, RadioRow } from '@/ui/ListRow'
import { Sheet } from '@/ui/Sheet'

import { useUpdateSettings } from '../use-update-settings'

const ICONS = { system: DeviceMobileIcon, light: SunIcon, dark: MoonIcon }

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation()
  const selectedAppearance = useSettingsStore(state => state.settings.appearance)
  const updateSettings = useUpdateSettings()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectAppearance(appearance: Appearance): void {
    updateSettings({ appearance })
    setIsSheetOpen(false)
  }

  return (
    <>
      <ActionRow
        icon={MoonIcon}
        title={t('settings.appearance.title')}
        subtitle={t(`settings.appearance.${selectedAppearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('settings.appearance.title')}
      >
        {APPEARANCES.map(appearance => (
          <RadioRow
            key={appearance}
            icon={ICONS[appearance]}
            title={t(`settings.appearance.${appearance}`)}
            isSelected={appearance === selectedAppearance}
            onPress={() => selectAppearance(appearance)}
          />
        ))}
      </Sheet>
    </>
  )
}
