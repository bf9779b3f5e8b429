import { getLocales } from 'expo-localization'

import type { Region } from '@/services/region'

export function createDeviceRegion(): Region {
  return { getRegionCode: () => getLocales()[0].regionCode }
}
