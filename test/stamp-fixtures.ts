import { createNodeFontFiles } from '@dev/fakes/node-font-files'
import sharp from 'sharp'

import { getSideSizePx, type SideLayout } from '@/domain/document-format'
import { loadStampFont } from '@/imaging/stamp-font'
import type { SourceSide } from '@/imaging/stamped-side'
import { createLocalizedStampText } from '@/pages/share/stamp-text'

export async function createStampFixture(recipientName = '') {
  return {
    text: createLocalizedStampText('renting', recipientName, '2027-01-08'),
    font: await loadStampFont(createNodeFontFiles()),
  }
}

/** Creates a side that has one CSS `color` all over. */
export async function createSolidSide(
  color: string,
  layout: SideLayout = { format: 'ID1', orientation: 'landscape' },
): Promise<SourceSide> {
  const image = sharp({ create: { ...getSideSizePx(layout), channels: 3, background: color } })
  return { name: 'front', ...layout, sourceBytes: new Uint8Array(await image.jpeg().toBuffer()) }
}
