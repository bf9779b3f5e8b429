import boldFont from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'
import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'

import type { FontFiles } from '@/services/font-files'

export function createDeviceFontFiles(): FontFiles {
  return {
    async readBoldFont() {
      // In a release build this only resolves the file inside the app, and uses no network.
      const { localUri, name } = await Asset.fromModule(boldFont).downloadAsync()
      if (localUri === null) throw new Error(`font asset ${name} has no localUri`)
      return new File(localUri).bytes()
    },
  }
}
