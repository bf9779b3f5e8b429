// The plugins and assets of the root app.json are omitted: their paths would resolve against this
// directory. The slug and the identifiers let Expo CLI open the installed development build.
const { name, slug, version, platforms, ios, android } = require('../../app.json').expo

module.exports = {
  name,
  slug,
  version,
  platforms,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
}
