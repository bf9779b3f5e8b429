const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')

let canvasKitPromise

// CanvasKit needs TextDecoder('utf-16le'), and Expo's polyfill in the Jest sandbox has only UTF-8.
module.exports = class CanvasKitEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    canvasKitPromise ??= initializeCanvasKit()
    this.global.CanvasKit = await canvasKitPromise
  }
}
