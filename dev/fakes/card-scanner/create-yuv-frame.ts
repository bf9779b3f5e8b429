import type { RgbaImage, YuvFrame, YuvPlane } from '@/services/card-scanner'

/** The plane layouts that VisionCamera delivers for `pixelFormat: 'yuv'`. */
export const YUV_LAYOUTS = ['ios-biplanar', 'android-planar', 'android-semiplanar'] as const

interface YuvFrameOptions {
  layout?: (typeof YUV_LAYOUTS)[number]
  rowPaddingBytes?: number
}

type Coefficients = readonly [red: number, green: number, blue: number, offset: number]

// Full-range BT.601.
const LUMA: Coefficients = [0.299, 0.587, 0.114, 0]
const CHROMA_BLUE: Coefficients = [-0.168736, -0.331264, 0.5, 128]
const CHROMA_RED: Coefficients = [0.5, -0.418688, -0.081312, 128]

/** Returns a plane that interleaves `components`, with one sample for every `stepPx` pixels. */
function createPlane(
  { pixels, width, height }: RgbaImage,
  components: Coefficients[],
  stepPx: number,
  rowPaddingBytes: number,
): YuvPlane {
  const columnCount = width / stepPx
  const rowCount = height / stepPx
  const bytesPerRow = columnCount * components.length + rowPaddingBytes
  const samples = new Uint8ClampedArray(bytesPerRow * rowCount)
  components.forEach(([red, green, blue, offset], componentIndex) => {
    for (let y = 0; y < rowCount; y++) {
      for (let x = 0; x < columnCount; x++) {
        const index = (y * width + x) * stepPx * 4
        samples[y * bytesPerRow + x * components.length + componentIndex] =
          pixels[index]! * red + pixels[index + 1]! * green + pixels[index + 2]! * blue + offset
      }
    }
  })
  return { buffer: samples.buffer, bytesPerRow, width: columnCount }
}

/** Converts `image`, whose dimensions must be even, to a frame as a phone's camera delivers it. */
export function createYuvFrame(
  image: RgbaImage,
  { layout = 'ios-biplanar', rowPaddingBytes = 0 }: YuvFrameOptions = {},
): YuvFrame {
  // Android has a plane for each component. Its buffer runs from the first to the last sample.
  function createAndroidPlanes(components: Coefficients[], stepPx: number): YuvPlane[] {
    const { buffer, bytesPerRow } = createPlane(image, components, stepPx, rowPaddingBytes)
    const pixelStride = components.length
    const byteLength = buffer.byteLength - rowPaddingBytes - (pixelStride - 1)
    return components.map((_, byteOffset) => ({
      buffer: buffer.slice(byteOffset, byteOffset + byteLength),
      bytesPerRow,
      width: bytesPerRow / pixelStride,
    }))
  }

  function createPlanes(): YuvPlane[] {
    switch (layout) {
      case 'ios-biplanar':
        return [
          createPlane(image, [LUMA], 1, rowPaddingBytes),
          createPlane(image, [CHROMA_BLUE, CHROMA_RED], 2, rowPaddingBytes),
        ]
      case 'android-planar':
        return [
          ...createAndroidPlanes([LUMA], 1),
          ...createAndroidPlanes([CHROMA_BLUE], 2),
          ...createAndroidPlanes([CHROMA_RED], 2),
        ]
      case 'android-semiplanar':
        return [
          ...createAndroidPlanes([LUMA], 1),
          ...createAndroidPlanes([CHROMA_BLUE, CHROMA_RED], 2),
        ]
    }
  }

  return { width: image.width, height: image.height, planes: createPlanes() }
}
