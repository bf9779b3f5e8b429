import type { PreviewPage } from './preview-page'

/** Goes from the wallet to the scanner. */
export async function openScanner(preview: PreviewPage) {
  await preview.pressButton('Add document')
  await preview.pressButton(/Scan with camera/)
}
