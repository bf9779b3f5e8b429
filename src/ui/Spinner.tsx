import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import type { ColorName } from '@/theme/colors'
import { usePalette } from '@/theme/ThemeScope'

interface SpinnerProps {
  color?: ColorName
  size?: 'small' | 'large'
}

export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  return <ActivityIndicator aria-label={t('common.loading')} color={palette[color]} size={size} />
}
