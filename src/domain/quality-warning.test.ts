import { createFullImageQuad } from './geometry'
import { getQualityWarning } from './quality-warning'

function createCrop(width, height, format = 'ID1') {
  const orientation = width > height ? 'landscape' : 'portrait'
  return { quad: createFullImageQuad({ width, height }), format, orientation }
}

describe('getQualityWarning', () => {
  it.each([
    ['ID1', 510, 322, null],
    ['ID1', 322, 510, null],
    ['ID1', 500, 315, 'tooSmall'],
    ['ID1', 900, 300, 'tooSmall'],
    ['ID3', 700, 493, 'tooSmall'],
  ])('for a sharp %s crop of %ix%i px returns %s', (format, width, height, expected) => {
    expect(getQualityWarning(createCrop(width, height, format), 1)).toBe(expected)
  })

  it('returns "blurred" for a large crop with low sharpness', () => {
    expect(getQualityWarning(createCrop(1011, 638), 0.1)).toBe('blurred')
  })

  it('returns "tooSmall" for a crop that is both small and blurred', () => {
    expect(getQualityWarning(createCrop(300, 190), 0.1)).toBe('tooSmall')
  })
})
