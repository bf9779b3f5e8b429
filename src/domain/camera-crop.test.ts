import { createCardQuad, FRAME_SIZE } from '@test/frame-fixtures'

import { selectCameraCrop } from './camera-crop'
import { rotateQuad } from './quad'

const INPUT = {
  photoSize: FRAME_SIZE,
  detectedCrop: { quad: createCardQuad(10), format: 'ID1', orientation: 'landscape' },
  shownQuad: createCardQuad(),
  isGuide: false,
  shownFormat: 'ID1',
  fixedFormat: null,
} as const

describe('selectCameraCrop', () => {
  it('accepts a detection near the outline', () => {
    expect(selectCameraCrop(INPUT)).toEqual({
      crop: INPUT.detectedCrop,
      shouldAdjustCorners: false,
    })
  })

  it('replaces the detected format with fixedFormat', () => {
    expect(selectCameraCrop({ ...INPUT, fixedFormat: 'ID3' }).crop.format).toBe('ID3')
  })

  it('returns the outline for adjustment when the photo has no detection', () => {
    expect(selectCameraCrop({ ...INPUT, detectedCrop: null, shownFormat: 'ID3' })).toEqual({
      crop: { quad: createCardQuad(), format: 'ID3', orientation: 'landscape' },
      shouldAdjustCorners: true,
    })
  })

  it('returns the outline for adjustment when the detection is far from it', () => {
    const result = selectCameraCrop({ ...INPUT, shownQuad: createCardQuad(100) })

    expect(result).toMatchObject({ crop: { quad: createCardQuad(100) }, shouldAdjustCorners: true })
  })

  it('accepts a detection far from the guide', () => {
    const result = selectCameraCrop({ ...INPUT, shownQuad: createCardQuad(100), isGuide: true })

    expect(result.crop).toEqual(INPUT.detectedCrop)
  })

  it('numbers the corners of the outline from its top-left', () => {
    const shownQuad = rotateQuad(createCardQuad(), 1)

    const { crop } = selectCameraCrop({ ...INPUT, detectedCrop: null, shownQuad })

    expect(crop.quad).toEqual(createCardQuad())
  })
})
