import { nativeCardScanner, type NativeImage } from '@modules/card-scanner/src'
import type { Frame } from 'react-native-vision-camera'

import type { CardScanner, FrameAnalysis, RgbaImage } from '@/services/card-scanner'

function convertToNativeImage({ pixels, width, height }: RgbaImage): NativeImage {
  // Nitro passes whole buffers, so a view of part of one needs a copy.
  const { buffer } =
    pixels.byteLength === pixels.buffer.byteLength ? pixels : new Uint8Array(pixels)
  return { pixels: buffer as ArrayBuffer, width, height }
}

function convertFromNativeImage({ pixels, width, height }: NativeImage): RgbaImage {
  return { pixels: new Uint8Array(pixels), width, height }
}

export function createDeviceCardScanner(): CardScanner {
  return {
    async detectQuad(image) {
      return (await nativeCardScanner.detectQuad(convertToNativeImage(image))) ?? null
    },
    refineQuad(image, quad, searchRadiusPx) {
      return nativeCardScanner.refineQuad(convertToNativeImage(image), [...quad], searchRadiusPx)
    },
    rectifyImage(image, quad, outputSize, cornerRadiusPx) {
      return nativeCardScanner
        .rectifyImage(convertToNativeImage(image), [...quad], outputSize, cornerRadiusPx)
        .then(convertFromNativeImage)
    },
    enhanceImage(image, cornerRadiusPx) {
      return nativeCardScanner
        .enhanceImage(convertToNativeImage(image), cornerRadiusPx)
        .then(convertFromNativeImage)
    },
    measureSharpness(image, quad) {
      return nativeCardScanner.measureSharpness(convertToNativeImage(image), [...quad])
    },
  }
}

/**
 * Analyzes a frame of a `pixelFormat: 'yuv'` output synchronously on the camera's thread, without
 * copying its pixels. The caller disposes `frame`.
 */
export function analyzeCameraFrame(frame: Frame): FrameAnalysis {
  'worklet'
  const { crop, brightness, sharpness } = nativeCardScanner.analyzeFrame({
    width: frame.width,
    height: frame.height,
    planes: frame.getPlanes().map(plane => ({
      buffer: plane.getPixelBuffer(),
      bytesPerRow: plane.bytesPerRow,
      width: plane.width,
    })),
  })
  return { crop: crop ?? null, brightness, sharpness }
}
