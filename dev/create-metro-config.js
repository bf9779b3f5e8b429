const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const REPOSITORY_ROOT = path.resolve(__dirname, '..')

/** Returns the Metro configuration for the development entry in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [REPOSITORY_ROOT]
  config.resolver.assetExts.push('wasm')
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'src/theme/global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { createMetroConfig }
