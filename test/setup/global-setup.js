const { execFileSync } = require('node:child_process')

// A child process keeps NATIVEWIND_OS and Tailwind's module loader out of Jest's own process.
module.exports = function compileNativeStyles() {
  const scriptPath = require.resolve('./print-native-styles')
  process.env.NATIVE_STYLES_JSON = execFileSync(process.execPath, [scriptPath], {
    encoding: 'utf8',
  })
}
