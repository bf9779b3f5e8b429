import type { PaperSize } from '@/domain/paper-size'
import { type ExportRequest, getExportFileName } from '@/domain/share-job'
import type * as PdfModule from '@/imaging/pdf'
import { createStackedJpeg, type StampedSide } from '@/imaging/stamped-side'
import { i18n } from '@/localization/i18n'
import type { ExportFile } from '@/store/export-store'

export async function createExportFile(
  stampedSides: readonly StampedSide[],
  request: ExportRequest,
  paperSize: PaperSize,
): Promise<ExportFile> {
  const { format, sideName } = request
  const sides = sideName ? stampedSides.filter(side => side.name === sideName) : stampedSides
  const fileName = getExportFileName(request)
  if (format === 'image') {
    return { fileName, mimeType: 'image/jpeg', bytes: createStackedJpeg(sides) }
  }

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluates pdf-lib on first use
  const { createPdf }: typeof PdfModule = require('@/imaging/pdf')
  const bytes = await createPdf(sides, { paperSize, printNote: i18n.t('share.printNote') })
  return { fileName, mimeType: 'application/pdf', bytes }
}
