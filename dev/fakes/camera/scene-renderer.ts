import { computeHomography } from '@dev/specimens/scenes/homography'
import { projectQuad } from '@dev/specimens/scenes/project-quad'
import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia'

import { getCornerRadius } from '@/domain/document-format'
import type { FrameLayout } from '@/domain/frame-mapping'
import type { Quad, Size } from '@/domain/geometry'
import { encodeJpeg } from '@/imaging/jpeg'
import {
  createSkiaImage,
  decodeImage,
  getImageSize,
  readRgbaImage,
  renderImage,
  runAndDispose,
} from '@/imaging/skia-image'
import type { RgbaImage } from '@/services/card-scanner'

import { SCENE_SPECIMENS, type SceneSpecimen, type SceneState } from './camera-scenes'

/** A phone's sensor is mounted sideways, so its buffers are landscape. */
export const FRAME_LAYOUT: FrameLayout = { width: 1024, height: 768, orientation: 'left' }

const UPRIGHT_FRAME_SIZE = { width: FRAME_LAYOUT.height, height: FRAME_LAYOUT.width }
const PHOTO_SIZE = { width: 1536, height: 2048 }
const DIM_OVERLAY_COLOR = 'rgba(0, 0, 0, 0.8)'
/** A side is blurred by reducing it to this scale before it is drawn. */
const BLUR_SCALE = 1 / 12
/** Keeps the white corners of the stored side out of the scene. */
const CORNER_RADIUS_FACTOR = 1.1

export interface SceneFiles {
  readSide(specimen: SceneSpecimen): Promise<Uint8Array>
  readSurface(): Promise<Uint8Array>
}

export interface SceneRenderer {
  /** Returns the unrotated buffer, which has `FRAME_LAYOUT`. */
  renderFrame(scene: SceneState): RgbaImage
  /** Returns an upright JPEG. */
  renderPhoto(scene: SceneState): Uint8Array
}

function drawScaledImage(canvas: SkCanvas, image: SkImage, { width, height }: Size): void {
  canvas.save()
  canvas.scale(width / image.width(), height / image.height())
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest)
  canvas.restore()
}

function drawSide(canvas: SkCanvas, side: SkImage, quad: Quad): void {
  const size = getImageSize(side)
  const radius = CORNER_RADIUS_FACTOR * getCornerRadius(size)
  const outline = { rect: { x: 0, y: 0, ...size }, rx: radius, ry: radius }
  canvas.save()
  canvas.concat(computeHomography(quad))
  canvas.scale(1 / size.width, 1 / size.height)
  canvas.clipRRect(outline, ClipOp.Intersect, true)
  canvas.drawImageOptions(side, 0, 0, FilterMode.Linear, MipmapMode.None)
  canvas.restore()
}

function drawBlurredSide(canvas: SkCanvas, side: SkImage, quad: Quad): void {
  const size = {
    width: Math.round(side.width() * BLUR_SCALE),
    height: Math.round(side.height() * BLUR_SCALE),
  }
  const reducedSide = renderImage(size, target => drawScaledImage(target, side, size))
  runAndDispose(reducedSide, () => drawSide(canvas, reducedSide, quad))
}

function rotateToSensor(canvas: SkCanvas): void {
  canvas.translate(0, FRAME_LAYOUT.height)
  canvas.rotate(-90, 0, 0)
}

/** Scales and rotates the surface once, so that each frame only copies it. */
function createFrameSurface(surface: SkImage): SkImage {
  const snapshot = renderImage(FRAME_LAYOUT, canvas => {
    rotateToSensor(canvas)
    drawScaledImage(canvas, surface, UPRIGHT_FRAME_SIZE)
  })
  // CanvasKit copies an opaque image, but blends a snapshot pixel by pixel.
  return createSkiaImage(runAndDispose(snapshot, readRgbaImage))
}

export async function loadSceneRenderer(files: SceneFiles): Promise<SceneRenderer> {
  const sideEntries = await Promise.all(
    SCENE_SPECIMENS.map(async name => [name, decodeImage(await files.readSide(name))]),
  )
  const sides: Record<SceneSpecimen, SkImage> = Object.fromEntries(sideEntries)
  const surface = decodeImage(await files.readSurface())
  const frameSurface = createFrameSurface(surface)

  function drawScene(canvas: SkCanvas, { card, isBlurred, isDim }: SceneState, size: Size): void {
    const drawCard = isBlurred ? drawBlurredSide : drawSide
    if (card) drawCard(canvas, sides[card.specimen], projectQuad(card.specimen, size, card.pose))
    if (isDim) canvas.drawColor(Skia.Color(DIM_OVERLAY_COLOR))
  }

  return {
    renderFrame(scene) {
      const frame = renderImage(FRAME_LAYOUT, canvas => {
        canvas.drawImage(frameSurface, 0, 0)
        rotateToSensor(canvas)
        drawScene(canvas, scene, UPRIGHT_FRAME_SIZE)
      })
      return runAndDispose(frame, readRgbaImage)
    },
    renderPhoto(scene) {
      const photo = renderImage(PHOTO_SIZE, canvas => {
        drawScaledImage(canvas, surface, PHOTO_SIZE)
        drawScene(canvas, scene, PHOTO_SIZE)
      })
      return runAndDispose(photo, encodeJpeg)
    },
  }
}
