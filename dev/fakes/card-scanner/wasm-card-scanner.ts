import type { DocumentCrop } from '@/domain/document-format'
import type { Point, Quad } from '@/domain/geometry'
import type { CardScanner, FrameAnalysis, RgbaImage, YuvFrame } from '@/services/card-scanner'

import { callWasm, type ResultReader, type WasmArgument, type WasmExports } from './wasm-call'

/** The phone's C++ core, compiled to WebAssembly. Every call blocks the calling thread. */
export interface WasmCardScanner extends CardScanner {
  analyzeFrame(frame: YuvFrame): FrameAnalysis
  /** Returns the size of the module's memory, which can grow but never shrinks. */
  getMemoryByteLength(): number
}

function encodeImage({ pixels, width, height }: RgbaImage): WasmArgument[] {
  return [pixels, width, height]
}

function encodeQuad(quad: Quad): WasmArgument[] {
  return quad.flatMap(({ x, y }) => [x, y])
}

function encodeFrame({ planes, width, height }: YuvFrame): WasmArgument[] {
  const planeArguments = planes.flatMap(plane => [
    new Uint8Array(plane.buffer),
    plane.bytesPerRow,
    plane.width,
  ])
  return [planes.length, ...planeArguments, width, height]
}

function readQuad(result: ResultReader): Quad {
  const readPoint = (): Point => ({ x: result.readNumber(), y: result.readNumber() })
  return [readPoint(), readPoint(), readPoint(), readPoint()]
}

function readCrop(result: ResultReader): DocumentCrop | null {
  const hasCrop = result.readBoolean()
  if (!hasCrop) return null
  return {
    quad: readQuad(result),
    format: result.readBoolean() ? 'ID3' : 'ID1',
    orientation: result.readBoolean() ? 'portrait' : 'landscape',
  }
}

function readImage(result: ResultReader): RgbaImage {
  return { pixels: result.readBytes(), width: result.readNumber(), height: result.readNumber() }
}

function readFrameAnalysis(result: ResultReader): FrameAnalysis {
  return { crop: readCrop(result), brightness: result.readNumber(), sharpness: result.readNumber() }
}

/** Instantiates `wasmBytes`, the contents of card-scanner.wasm. */
export async function createWasmCardScanner(wasmBytes: BufferSource): Promise<WasmCardScanner> {
  const { instance } = await WebAssembly.instantiate(wasmBytes)
  const wasm = instance.exports as WasmExports
  wasm._initialize()

  return {
    async detectQuad(image) {
      return readCrop(callWasm(wasm, 'detectQuad', encodeImage(image)))
    },
    async refineQuad(image, quad, searchRadiusPx) {
      const values = [...encodeImage(image), ...encodeQuad(quad), searchRadiusPx]
      return readQuad(callWasm(wasm, 'refineQuad', values))
    },
    async rectifyImage(image, quad, { width, height }, cornerRadiusPx) {
      const values = [...encodeImage(image), ...encodeQuad(quad), width, height, cornerRadiusPx]
      return readImage(callWasm(wasm, 'rectifyImage', values))
    },
    async enhanceImage(image, cornerRadiusPx) {
      return readImage(callWasm(wasm, 'enhanceImage', [...encodeImage(image), cornerRadiusPx]))
    },
    async measureSharpness(image, quad) {
      const values = [...encodeImage(image), ...encodeQuad(quad)]
      return callWasm(wasm, 'measureSharpness', values).readNumber()
    },
    analyzeFrame: frame => readFrameAnalysis(callWasm(wasm, 'analyzeFrame', encodeFrame(frame))),
    getMemoryByteLength: () => wasm.memory.buffer.byteLength,
  }
}
