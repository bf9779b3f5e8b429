import { PDFDocument } from '@cantoo/pdf-lib'
import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture } from '@test/document-fixtures'
import { expectLengthMm, findRegionsMm, isGreen, rasterizePdf } from '@test/pdf-pages'
import { storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { continueToFormatStep, openComposer, selectPurpose, shareFile } from '@test/share-actions'
import { createSolidSide } from '@test/stamp-fixtures'
import { pressControl } from '@test/user-actions'

/** The card is green all over, so that its edges can be found on the page. */
async function sharePdfAsProUser(regionCode = 'GB') {
  const services = await createTestServices()
  services.region.state.setState({ regionCode })
  storeProEntitlement(services)
  const { front } = storeDocumentFixture(services)
  services.imageFiles.writeFile(front.fileName, (await createSolidSide('lime')).sourceBytes)
  await renderApp(services)
  await openComposer()
  await selectPurpose()
  await continueToFormatStep()
  await pressControl('radio', /PDF/)
  return (await shareFile(services)).bytes
}

describe('the PDF of a Pro user', () => {
  it('prints a card at 85.6 × 54 mm', async () => {
    const pdfBytes = await sharePdfAsProUser()

    const [card] = findRegionsMm(await rasterizePdf(pdfBytes), isGreen)

    expectLengthMm(card?.width, 85.6)
    expectLengthMm(card?.height, 54)
  })

  it('says to print at 100%', async () => {
    const pdf = await PDFDocument.load(await sharePdfAsProUser())

    const texts = pdf
      .getPage(0)
      .extractContents()
      .filter(content => content.kind === 'text')

    expect(texts[0]?.getText()).toMatch(/^Print at 100%/)
  })

  it('is on Letter paper in the United States', async () => {
    const pdf = await PDFDocument.load(await sharePdfAsProUser('US'))

    expect(pdf.getPage(0).getHeight()).toBeCloseTo(792)
  })
})
