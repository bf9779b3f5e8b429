import type { FakeServices } from '@dev/fakes/create-fake-services'
import { createTestServices } from '@test/create-test-services'
import {
  continueToFormatStep,
  renderFormatStep,
  selectPurpose,
  shareFile,
} from '@test/share-actions'
import { pressButton, pressControl } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

const PDF_FILE_NAME = 'copy-hotel-2027-01-08.pdf'

let services: FakeServices

beforeEach(async () => {
  services = await createTestServices()
  jest.spyOn(services.exportFiles, 'writeExport')
  await renderFormatStep(services)
  await pressControl('radio', /PDF/)
})

function shareAfterReward() {
  services.ads.state.setState({ outcome: 'grant' })
  return shareFile(services, 'Watch ad')
}

describe('a free user who chooses PDF', () => {
  it.each([
    ['the phone is offline', () => services.network.state.setState({ isOffline: true })],
    ['the ad fails to load', () => services.ads.state.setState({ outcome: 'failToLoad' })],
  ])('gets "Ad unavailable" and no file when %s', async (_cause, arrangeFailure) => {
    arrangeFailure()

    await pressButton('Watch ad')

    expect(await screen.findByText('Ad unavailable, try again or go Pro')).toBeOnTheScreen()
    expect(services.exportFiles.writeExport).not.toHaveBeenCalled()
  })

  it('earns nothing by closing the ad early', async () => {
    await pressButton('Watch ad')

    await pressButton('Close ad')

    expect(await screen.findByText('No PDF earned')).toBeOnTheScreen()
    expect(services.exportFiles.writeExport).not.toHaveBeenCalled()
  })

  it('gets the PDF with the reward', async () => {
    const { fileName, mimeType } = await shareAfterReward()

    expect([fileName, mimeType]).toEqual([PDF_FILE_NAME, 'application/pdf'])
  })

  it('shares the PDF again without another ad', async () => {
    await shareAfterReward()
    services.ads.state.setState({ outcome: 'failToLoad' })

    const { fileName } = await shareFile(services)

    expect(fileName).toBe(PDF_FILE_NAME)
  })

  it('needs another ad after the composer has closed', async () => {
    await shareAfterReward()
    await pressButton('Done')

    await pressButton('Share a copy')
    await selectPurpose()
    await continueToFormatStep()
    await pressControl('radio', /PDF/)

    expect(screen.getByRole('button', { name: 'Watch ad' })).toBeOnTheScreen()
  })

  it('gets the PDF straight after buying Pro', async () => {
    await pressButton('Go Pro')

    const { fileName } = await shareFile(services, 'Start 3-day free trial')

    expect(fileName).toBe(PDF_FILE_NAME)
  })
})
