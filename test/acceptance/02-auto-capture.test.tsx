import { readSpecimenSide } from '@dev/specimens/read-specimen-file'
import { readStoredDocuments } from '@test/document-fixtures'
import { decodePixels, getMeanDifference } from '@test/image-pixels'
import { renderScanner, scanSide } from '@test/scanner-actions'
import { pressButton, pressControl } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

describe('auto-capture and back side', () => {
  it('captures a steady card by itself, then prompts for the back', async () => {
    const services = await renderScanner('id-card')

    await scanSide(services)
    await pressButton('Use')

    expect(await screen.findByRole('heading', { name: 'Scan the back' })).toBeVisible()
  })

  it('saves both sides straightened, at 85.6:54', async () => {
    const services = await renderScanner('id-card')

    await scanSide(services)
    await pressControl('radio', 'Original')
    await pressButton('Use')
    await scanSide(services)
    await pressButton('Use')
    await pressButton('Save')
    await screen.findByText('Share a copy', { includeHiddenElements: true })

    const [document] = readStoredDocuments(services)
    for (const side of ['front', 'back'] as const) {
      const actual = await decodePixels(
        await services.imageFiles.readFile(document![side]!.fileName),
      )
      const expected = await decodePixels(readSpecimenSide(`id-card-${side}`))
      expect([actual.width, actual.height]).toEqual([1011, 638])
      expect(getMeanDifference(actual, expected)).toBeLessThan(8)
    }
  })
})
