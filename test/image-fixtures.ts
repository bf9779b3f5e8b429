import { readSpecimenSide } from '@dev/specimens/read-specimen-file'
import { applySensorResponse, type SceneEffects } from '@dev/specimens/scenes/compose-scene'
import { createRandomSampler } from '@dev/specimens/seeded-random'
import type { SpecimenName } from '@dev/specimens/specimen-catalog'
import sharp from 'sharp'

import type { Size } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

import { decodePixels } from './image-pixels'

type Rgb = [red: number, green: number, blue: number]

export const CARD_SIZE = { width: 1011, height: 638 }

export function decodeSide(name: SpecimenName): Promise<RgbaImage> {
  return decodePixels(readSpecimenSide(name))
}

function createSvg({ width, height }: Size, elements: string): Buffer {
  return Buffer.from(`<svg width="${width}" height="${height}">${elements}</svg>`)
}

/** Draws the SVG `elements` on a plain background. */
export function drawImage(size: Size, backgroundColor: string, elements = ''): Promise<RgbaImage> {
  const background = `<rect width="100%" height="100%" fill="${backgroundColor}"/>`
  return decodePixels(createSvg(size, background + elements))
}

/** Returns `image` after an operation of sharp that keeps its size. */
export async function transformImage(
  { pixels, width, height }: RgbaImage,
  addOperation: (pipeline: sharp.Sharp) => sharp.Sharp,
): Promise<RgbaImage> {
  const pipeline = sharp(Buffer.from(pixels), { raw: { width, height, channels: 4 } })
  return { width, height, pixels: new Uint8Array(await addOperation(pipeline).raw().toBuffer()) }
}

/** Draws the SVG `elements` over `image` with the multiply blend mode, as a shadow darkens it. */
export function multiplyImage(image: RgbaImage, elements: string): Promise<RgbaImage> {
  const input = createSvg(image, elements)
  return transformImage(image, pipeline => pipeline.composite([{ input, blend: 'multiply' }]))
}

export function blurImage(image: RgbaImage, sigma: number): Promise<RgbaImage> {
  return transformImage(image, pipeline => pipeline.blur({ sigma, minAmplitude: 0.02 }))
}

export function exposeImage(
  image: RgbaImage,
  effects: Pick<SceneEffects, 'exposure' | 'noiseSigma'>,
): RgbaImage {
  const exposedImage = { ...image, pixels: image.pixels.slice() }
  applySensorResponse(exposedImage, effects, createRandomSampler(1))
  return exposedImage
}

/** Returns the largest difference between the channels of two colours. */
export function getColorDistance(color: Rgb, otherColor: Rgb): number {
  return Math.max(...color.map((value, channel) => Math.abs(value - otherColor[channel])))
}

/** Returns the difference between the largest and the smallest green value of `colors`. */
export function getContrast(colors: Rgb[]): number {
  const values = colors.map(([, green]) => green)
  return Math.max(...values) - Math.min(...values)
}
