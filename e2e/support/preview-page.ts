import path from 'node:path'

import { AxeBuilder } from '@axe-core/playwright'
import type { SampleWallet } from '@dev/preview/sample-wallet'
import { expect, type Page, test } from '@playwright/test'

const COLD_BUILD_TIMEOUT_MS = 480_000
const STABLE_DOM_DURATION_MS = 350
const STABLE_DOM_TIMEOUT_MS = 1500

/** Drives the preview: the app, the simulated system UI above it, and the control panel. */
export class PreviewPage {
  readonly app
  readonly systemSheet
  readonly panel

  constructor(
    readonly page: Page,
    private readonly defaultWallet: SampleWallet,
  ) {
    this.app = page.locator('.phone-app')
    this.systemSheet = page.locator('.system-sheet')
    this.panel = page.locator('.panel')
  }

  async installApp(wallet = this.defaultWallet) {
    await this.page.goto(`/?wallet=${wallet}`, { timeout: COLD_BUILD_TIMEOUT_MS })
    await this.app
      .getByRole('heading', { name: 'Wallet' })
      .waitFor({ timeout: COLD_BUILD_TIMEOUT_MS })
  }

  async pressButton(name: string | RegExp) {
    await this.app.getByRole('button', { name, exact: true }).click()
  }

  async pressSystemButton(name: string | RegExp) {
    await this.systemSheet.getByRole('button', { name, exact: true }).click()
  }

  async expectText(text: string | RegExp) {
    await expect(this.app.getByText(text).filter({ visible: true }).first()).toBeVisible()
  }

  /** Sets a select or a checkbox of the control panel. */
  async setControl(label: string, value: string | boolean) {
    const control = this.panel.getByLabel(label, { exact: true })
    await this.page.locator('.panel-toggle').click()
    await control.evaluate(element => element.closest('details')?.setAttribute('open', ''))
    await (typeof value === 'boolean' ? control.setChecked(value) : control.selectOption(value))
    await this.page.locator('.panel-toggle').click()
  }

  async pressControlButton(name: string | RegExp) {
    await this.panel.getByText(name, { exact: true }).dispatchEvent('click')
  }

  /** Asserts that axe finds no serious violation. Under `npm run screenshots`, saves a PNG too. */
  async inspectScreen(name: string) {
    await this.waitForStableDom()
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY
    if (outputDirectory) {
      await this.page.screenshot({
        path: path.join(outputDirectory, test.info().project.name, `${name}.png`),
        style: '.panel-toggle, .__expo_fast_refresh { display: none !important }',
      })
    }
    expect.soft(await this.findSeriousViolations(), `axe violations on ${name}`).toEqual([])
  }

  private async findSeriousViolations() {
    const { violations } = await new AxeBuilder({ page: this.page })
      .include('.phone-app')
      .setLegacyMode()
      // This rule is about scrolling with a keyboard; a phone's screen reader scrolls any view.
      .disableRules(['scrollable-region-focusable'])
      .analyze()
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`))
  }

  /** Waits for animations to end. A screen that animates continuously ends at the timeout. */
  waitForStableDom() {
    return this.page.evaluate(
      ([stableDurationMs, timeoutMs]) =>
        new Promise(resolve => {
          let timer = setTimeout(resolve, stableDurationMs)
          setTimeout(resolve, timeoutMs)
          new MutationObserver(() => {
            clearTimeout(timer)
            timer = setTimeout(resolve, stableDurationMs)
          }).observe(document.body, { attributes: true, childList: true, subtree: true })
        }),
      [STABLE_DOM_DURATION_MS, STABLE_DOM_TIMEOUT_MS],
    )
  }
}
