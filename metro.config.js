const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

// Evaluates each module on first use, so that a launch skips Skia, the camera and most screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 })
