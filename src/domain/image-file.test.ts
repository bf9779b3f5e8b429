import { readSpecimenPhoto } from '@dev/specimens/read-specimen-file'
import { createTruncatedJpeg, openSpecimenPhoto } from '@test/photo-fixtures'

import { inspectImageFile } from './image-file'

function inspectBytes(bytes) {
  return inspectImageFile((offset, count) => bytes.subarray(offset, offset + count), bytes.length)
}

describe('inspectImageFile', () => {
  it.each([0, 65_535, 65_536, 300_000])('accepts a JPEG followed by %i bytes', byteCount => {
    const bytes = Buffer.concat([readSpecimenPhoto('id-card-front'), Buffer.alloc(byteCount)])

    expect(inspectBytes(bytes)).toEqual({
      encoding: 'jpeg',
      canHaveAlpha: false,
      isTruncated: false,
    })
  })

  it('ignores the end marker of a thumbnail in a truncated JPEG', () => {
    const headerWithThumbnail = Buffer.from('ffd8ffe10006ffd8ffd9', 'hex')
    const bytes = Buffer.concat([headerWithThumbnail, createTruncatedJpeg().subarray(2)])

    expect(inspectBytes(bytes).isTruncated).toBe(true)
  })

  it('detects a truncated PNG', async () => {
    const bytes = await openSpecimenPhoto().resize(64).png().toBuffer()

    expect(inspectBytes(bytes.subarray(0, 1000)).isTruncated).toBe(true)
  })

  it.each([
    ['urn:mpeg:hevc:2015:auxid:1', true],
    ['urn:mpeg:hevc:2015:auxid:2', false],
    ['urn:com:apple:photo:2020:aux:hdrgainmap', false],
  ])('for a HEIC with the auxiliary image %s returns canHaveAlpha %s', (type, expected) => {
    const bytes = Buffer.from(`\0\0\0\x18ftypheic\0\0\0\0auxC\0\0\0\0${type}\0`)

    expect(inspectBytes(bytes).canHaveAlpha).toBe(expected)
  })

  it('returns the encoding "other" for an empty file', () => {
    expect(inspectBytes(new Uint8Array()).encoding).toBe('other')
  })
})
