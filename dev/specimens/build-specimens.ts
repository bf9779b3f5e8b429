import { writeFile } from 'node:fs/promises'
import path from 'node:path'

import { format } from 'prettier'
import sharp from 'sharp'

import type { RgbaImage } from '@/services/card-scanner'

import { renderSpecimen } from './artwork/render-specimen'
import { getSpecimenPhotoPath, getSpecimenSidePath, PHOTO_LABELS_PATH } from './read-specimen-file'
import { composeScene } from './scenes/compose-scene'
import { createPhotoLabel } from './scenes/create-photo-label'
import { PHOTO_SCENES } from './scenes/photo-scenes'
import { SPECIMEN_NAMES, SPECIMEN_PHOTO_NAMES } from './specimen-catalog'

const SIDE_JPEG_OPTIONS = { quality: 88, chromaSubsampling: '4:4:4' }
const PHOTO_JPEG_OPTIONS = { quality: 80 }
const WOOD_SURFACE_PATH = path.join(__dirname, 'surfaces', 'wood.jpg')

async function writeJpeg(
  filePath: string,
  { pixels, width, height }: RgbaImage,
  options: sharp.JpegOptions,
): Promise<void> {
  await sharp(pixels, { raw: { width, height, channels: 4 } })
    .jpeg(options)
    .toFile(filePath)
}

async function buildSpecimens(): Promise<void> {
  // Sides come first, because composeScene reads them from disk.
  for (const name of SPECIMEN_NAMES) {
    await writeJpeg(getSpecimenSidePath(name), await renderSpecimen(name), SIDE_JPEG_OPTIONS)
  }
  for (const [seed, name] of SPECIMEN_PHOTO_NAMES.entries()) {
    const photo = await composeScene({ ...PHOTO_SCENES[name], seed })
    await writeJpeg(getSpecimenPhotoPath(name), photo, PHOTO_JPEG_OPTIONS)
  }
  await writeJpeg(
    WOOD_SURFACE_PATH,
    await composeScene(PHOTO_SCENES['empty-table']),
    PHOTO_JPEG_OPTIONS,
  )

  const labels = SPECIMEN_PHOTO_NAMES.map(name =>
    createPhotoLabel(`${name}.jpg`, PHOTO_SCENES[name]),
  )
  await writeFile(PHOTO_LABELS_PATH, await format(JSON.stringify(labels), { parser: 'json' }))
}

void buildSpecimens()
