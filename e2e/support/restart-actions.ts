import type { PreviewPage } from './preview-page'

/** Presses a button of the control panel that restarts the app, and waits for the new page. */
export async function restartApp(preview: PreviewPage, buttonName = 'Restart the app') {
  await Promise.all([preview.page.waitForEvent('load'), preview.pressControlButton(buttonName)])
}
