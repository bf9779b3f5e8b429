import { readStoredDocuments } from '@test/document-fixtures'
import { readImageMetadata } from '@test/image-pixels'
import { renderScanner, scanSide } from '@test/scanner-actions'
import { pressButton, pressControl } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

describe('passport format', () => {
  it('saves a detected passport page as ID3 at 125:88, with no back prompt', async () => {
    const services = await renderScanner('passport')

    await scanSide(services)
    await pressButton('Use')
    await pressButton('Save')
    await screen.findByText('Share a copy', { includeHiddenElements: true })

    const [document] = readStoredDocuments(services)
    expect(document).toMatchObject({ type: 'passport', format: 'ID3', back: null })
    const jpegBytes = await services.imageFiles.readFile(document!.front.fileName)
    expect(await readImageMetadata(jpegBytes)).toMatchObject({ width: 1476, height: 1039 })
  })

  it('shows no back prompt when Passport is chosen with the switch', async () => {
    const services = await renderScanner('id-card-front')

    await pressControl('radio', 'Passport')
    await scanSide(services)
    await pressButton('Use')

    expect(await screen.findByRole('button', { name: /^Type.*Passport/ })).toBeVisible()
  })
})
