const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment')

// Equivalent to Skia's jestEnv.js, which resolves the hoisted jest-environment-node 29 under Jest 30.
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup()
    this.global.CanvasKit = await initializeCanvasKit({})
  }
}
