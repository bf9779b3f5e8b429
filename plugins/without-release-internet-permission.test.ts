import { applyConfigPlugin } from '@test/apply-config-plugin'

import withoutReleaseInternetPermission from './without-release-internet-permission'

describe('withoutReleaseInternetPermission', () => {
  it('removes INTERNET in the release manifest only', async () => {
    const files = await applyConfigPlugin(withoutReleaseInternetPermission)

    const matchingPaths = Object.keys(files).filter(filePath =>
      files[filePath].includes('"android.permission.INTERNET" tools:node="remove"'),
    )
    expect(matchingPaths).toEqual(['android/app/src/release/AndroidManifest.xml'])
  })
})
