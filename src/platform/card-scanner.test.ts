import { nativeCardScanner } from '@modules/card-scanner/src'

import { analyzeCameraFrame, createDeviceCardScanner } from './card-scanner'

jest.mock('@modules/card-scanner/src', () => ({
  nativeCardScanner: {
    detectQuad: async () => undefined,
    enhanceImage: async image => image,
    analyzeFrame: jest.fn(() => ({ brightness: 0.5, sharpness: 0 })),
  },
}))

function createCameraFrame(buffer) {
  const plane = { bytesPerRow: 8, width: 4, getPixelBuffer: () => buffer }
  return { width: 4, height: 2, getPlanes: () => [plane] }
}

describe('createDeviceCardScanner', () => {
  it('returns null when the native scanner detects nothing', async () => {
    const image = { width: 1, height: 1, pixels: new Uint8Array(4) }

    expect(await createDeviceCardScanner().detectQuad(image)).toBeNull()
  })

  it('passes only the viewed bytes of a larger buffer', async () => {
    const pixels = Uint8Array.of(9, 9, 1, 2, 3, 255, 9).subarray(2, 6)

    const result = await createDeviceCardScanner().enhanceImage({ width: 1, height: 1, pixels }, 0)

    expect([...result.pixels]).toEqual([1, 2, 3, 255])
  })
})

describe('analyzeCameraFrame', () => {
  it("passes the frame's own buffer, not a copy", () => {
    const buffer = new ArrayBuffer(16)

    analyzeCameraFrame(createCameraFrame(buffer))

    expect(nativeCardScanner.analyzeFrame.mock.lastCall[0].planes[0].buffer).toBe(buffer)
  })

  it('returns a null crop when the native scanner detects nothing', () => {
    const analysis = analyzeCameraFrame(createCameraFrame(new ArrayBuffer(16)))

    expect(analysis).toEqual({ crop: null, brightness: 0.5, sharpness: 0 })
  })
})
