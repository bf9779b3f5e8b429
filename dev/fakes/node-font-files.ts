import { readFileSync } from 'node:fs'

import type { FontFiles } from '@/services/font-files'

const BOLD_FONT_PATH = require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf')

export function createNodeFontFiles(): FontFiles {
  return { readBoldFont: async () => new Uint8Array(readFileSync(BOLD_FONT_PATH)) }
}
