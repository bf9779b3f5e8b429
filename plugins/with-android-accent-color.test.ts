import { applyConfigPlugin } from '@test/apply-config-plugin'

import withAndroidAccentColor from './with-android-accent-color'

const withTestColors = config =>
  withAndroidAccentColor(config, { light: '#111111', dark: '#EEEEEE' })

describe('withAndroidAccentColor', () => {
  it.each([
    ['<color name="colorAccent">#111111</color>', 'values/colors.xml'],
    ['<color name="colorAccent">#EEEEEE</color>', 'values-night/colors.xml'],
    ['<item name="colorAccent">@color/colorAccent</item>', 'values/styles.xml'],
  ])('writes %s to %s', async (expectedElement, resourcePath) => {
    const files = await applyConfigPlugin(withTestColors)

    expect(files[`android/app/src/main/res/${resourcePath}`]).toContain(expectedElement)
  })
})
