import type { DocumentCrop } from '@/domain/document-format'
import type { Quad, Size } from '@/domain/geometry'

/** Opaque 8-bit RGBA pixels with no row padding. */
export interface RgbaImage extends Size {
  pixels: Uint8Array
}

/** The values of one element of VisionCamera's `Frame.getPlanes()`. */
export interface YuvPlane {
  buffer: ArrayBuffer
  bytesPerRow: number
  /** The sample count of a row on iOS. On Android it is `bytesPerRow / pixelStride`. */
  width: number
}

/** An 8-bit YUV 4:2:0 frame: planes Y and interleaved CbCr on iOS, and Y, Cb and Cr on Android. */
export interface YuvFrame extends Size {
  planes: YuvPlane[]
}

/** The result for one camera frame, in the pixel coordinates of the unrotated frame buffer. */
export interface FrameAnalysis {
  crop: DocumentCrop | null
  /** Mean luma of the frame, from 0 (black) to 1 (white). */
  brightness: number
  /** Sharpness inside `crop`, from 0 (no detail) to 1. It is 0 when `crop` is null. */
  sharpness: number
}

/**
 * Operations on still images. Coordinates are pixels, with (0, 0) at the image's outer corner.
 * An invalid argument, such as a quad that is not convex and clockwise, rejects the promise.
 */
export interface CardScanner {
  /** Returns the document's outline, format and orientation, or null when there is none. */
  detectQuad(image: RgbaImage): Promise<DocumentCrop | null>
  /** Moves each side of `quad` onto an image edge within `searchRadiusPx`, where one exists. */
  refineQuad(image: RgbaImage, quad: Quad, searchRadiusPx: number): Promise<Quad>
  /** Warps `quad` to `outputSize`, and fills the area outside the rounded corners with white. */
  rectifyImage(
    image: RgbaImage,
    quad: Quad,
    outputSize: Size,
    cornerRadiusPx: number,
  ): Promise<RgbaImage>
  /** Removes shadows from a rectified side and raises its contrast. */
  enhanceImage(image: RgbaImage, cornerRadiusPx: number): Promise<RgbaImage>
  /** Returns the sharpness inside `quad`, on the scale of `FrameAnalysis.sharpness`. */
  measureSharpness(image: RgbaImage, quad: Quad): Promise<number>
}
