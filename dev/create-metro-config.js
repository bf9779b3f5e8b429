const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const REPOSITORY_ROOT = path.resolve(__dirname, '..')

/** Returns the Metro configuration for the development entry in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [REPOSITORY_ROOT]
  config.resolver.assetExts.push('wasm')
  // A phone evaluates modules on first use, as in a release. In a browser that breaks `import()`.
  config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform !== 'web' },
  })
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'src/theme/global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { createMetroConfig }
