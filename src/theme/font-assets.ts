import regularFont from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'
import semiboldFont from '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'
import boldFont from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'

import { FONT_FAMILIES } from './typography'

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: regularFont,
  [FONT_FAMILIES.semibold]: semiboldFont,
  [FONT_FAMILIES.bold]: boldFont,
}
