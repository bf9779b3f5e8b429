import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { readSpecimenSide } from '@dev/specimens/read-specimen-file'

import type { CameraHost } from '../fake-camera'

const SURFACE_PATH = path.join(__dirname, '../../specimens/surfaces/wood.jpg')

/** Shows nothing and plays nothing by itself: a test calls `advanceScene` for each frame. */
export const nodeCameraHost: CameraHost = {
  readSide: async specimen => readSpecimenSide(specimen),
  readSurface: async () => new Uint8Array(await readFile(SURFACE_PATH)),
  Player: () => null,
}
