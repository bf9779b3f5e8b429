import { loadNodeCardScanner } from '@dev/fakes/card-scanner/load-node-card-scanner'
import { readSpecimenPhoto, readSpecimenPhotoQuad } from '@dev/specimens/read-specimen-file'
import type { SpecimenPhotoName } from '@dev/specimens/specimen-catalog'
import { decodePixels } from '@test/image-pixels'

import { rotateCrop } from '@/domain/crop'

import { type CroppedPhoto, isSameSide } from './compare-sides'

async function readCroppedPhoto(name: SpecimenPhotoName): Promise<CroppedPhoto> {
  return {
    photo: await decodePixels(readSpecimenPhoto(name)),
    crop: { quad: readSpecimenPhotoQuad(name), format: 'ID1', orientation: 'landscape' },
  }
}

async function compareWithFront(other: CroppedPhoto) {
  return isSameSide(await loadNodeCardScanner(), await readCroppedPhoto('id-card-front'), other)
}

describe('isSameSide', () => {
  it.each([
    [true, 'id-card-shadow'],
    [true, 'id-card-blurred'],
    [false, 'id-card-back'],
    [false, 'membership-card'],
  ] as const)('returns %s for id-card-front and %s', async (expected, name) => {
    expect(await compareWithFront(await readCroppedPhoto(name))).toBe(expected)
  })

  it('returns true for the same side upside down', async () => {
    const { photo, crop } = await readCroppedPhoto('id-card-shadow')

    expect(await compareWithFront({ photo, crop: rotateCrop(rotateCrop(crop)) })).toBe(true)
  })
})
