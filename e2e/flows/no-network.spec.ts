import { expect } from '@playwright/test'

import { test } from '../support/fixtures'
import { openScanner } from '../support/scanner-actions'
import { selectPurpose, shareImage } from '../support/share-actions'

const HOLDER_NAME = 'Confidential'
const DOCUMENT_NUMBER = 'ZQ90817263'
/** Far too short to carry an image. */
const MAX_METRO_MESSAGE_LENGTH = 1000

function canHoldUserData(text: string) {
  return (
    text.length > MAX_METRO_MESSAGE_LENGTH ||
    text.includes(HOLDER_NAME) ||
    text.includes(DOCUMENT_NUMBER)
  )
}

/** The preview downloads its code and assets from Metro. A phone has them in the app's bundle. */
function isMetroDownload(request, baseURL) {
  const { origin, pathname } = new URL(request.url())
  const isStaticFile = /^\/$|^\/assets\/|\.bundle$|^\/favicon\.ico$/.test(pathname)
  return request.method() === 'GET' && origin === baseURL && isStaticFile
}

test('scanning, saving and sharing send nothing', async ({ preview, page, baseURL }) => {
  const transmissions = []
  page.context().on('request', request => {
    const url = request.url()
    if (/^(blob|data):/.test(url)) return
    if (!isMetroDownload(request, baseURL) || canHoldUserData(url)) transmissions.push(url)
  })
  page.on('websocket', socket => {
    if (new URL(socket.url()).host !== new URL(baseURL).host) transmissions.push(socket.url())
    socket.on('framesent', ({ payload }) => {
      if (canHoldUserData(String(payload))) transmissions.push(socket.url())
    })
  })

  await preview.installApp('empty')
  await openScanner(preview)
  await preview.pressSystemButton('Allow')
  await preview.pressButton('Use')
  await preview.expectText('Back side')
  await preview.pressButton('Use')
  await preview.app.getByRole('textbox', { name: 'Name on document' }).fill(HOLDER_NAME)
  await preview.app.getByRole('textbox', { name: 'Document number' }).fill(DOCUMENT_NUMBER)
  await preview.pressButton('Save')
  await preview.pressButton('Share a copy')
  await selectPurpose(preview)
  await shareImage(preview)

  expect(transmissions).toEqual([])
})
