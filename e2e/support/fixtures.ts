import type { SampleWallet } from '@dev/preview/sample-wallet'
import { expect, test as baseTest } from '@playwright/test'

import { PreviewPage } from './preview-page'

/** Messages from the browser and from libraries' browser builds, not from the app. */
const THIRD_PARTY_MESSAGES = [
  /GL Driver Message/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
]

export interface PreviewOptions {
  defaultWallet: SampleWallet
}

/** Provides `preview`, and fails the test on any console error or warning from the app. */
export const test = baseTest.extend<PreviewOptions & { preview: PreviewPage }>({
  defaultWallet: ['small', { option: true }],

  preview: async ({ page, defaultWallet }, provideFixture) => {
    const messages: string[] = []
    page.on('pageerror', error => messages.push(error.stack ?? error.message))
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) messages.push(message.text())
    })

    await provideFixture(new PreviewPage(page, defaultWallet))

    const appMessages = messages.filter(
      text => !THIRD_PARTY_MESSAGES.some(pattern => pattern.test(text)),
    )
    expect(appMessages).toEqual([])
  },
})
