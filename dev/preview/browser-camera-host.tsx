import { FRAME_LAYOUT } from '@dev/fakes/camera/scene-renderer'
import type { CameraHost, FakeCamera } from '@dev/fakes/fake-camera'
import { SPECIMEN_SIDE_ASSETS, WOOD_SURFACE_ASSET } from '@dev/specimens/specimen-assets'
import { type ReactNode, useEffect, useRef } from 'react'

import type { Size } from '@/domain/geometry'

import { readAssetBytes } from './read-asset-bytes'

/** Frames are drawn on the main thread, which this delay leaves free for the app. */
const FRAME_DELAY_MS = 30
/** On a slow computer the scene slows down, and skips no part of its motion. */
const MAX_FRAME_DURATION_MS = 200

/** Plays the scene in real time, and returns a function that stops it. */
function startPlayback(camera: FakeCamera): () => void {
  let previousTimeMs = performance.now()
  let timer = setTimeout(playFrame, FRAME_DELAY_MS)

  function playFrame(): void {
    const timeMs = performance.now()
    const durationMs = Math.min(timeMs - previousTimeMs, MAX_FRAME_DURATION_MS)
    previousTimeMs = timeMs
    if (!camera.state.getState().isPaused) camera.advanceScene(durationMs)
    timer = setTimeout(playFrame, FRAME_DELAY_MS)
  }

  return () => clearTimeout(timer)
}

/** Turns and crops the sideways buffer with CSS, independently of the app's own mapping. */
function Player({ camera, size }: { camera: FakeCamera; size: Size }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null)

  useEffect(() => startPlayback(camera), [camera])
  useEffect(
    () =>
      camera.state.subscribe(({ frameImage }) => {
        if (!frameImage) return
        const imageData = new ImageData(new Uint8ClampedArray(frameImage.pixels), frameImage.width)
        canvasRef.current?.getContext('2d')?.putImageData(imageData, 0, 0)
      }),
    [camera],
  )

  return (
    <canvas
      ref={canvasRef}
      width={FRAME_LAYOUT.width}
      height={FRAME_LAYOUT.height}
      style={{
        position: 'absolute',
        width: size.height,
        height: size.width,
        objectFit: 'cover',
        transformOrigin: 'top left',
        transform: 'rotate(90deg) translateY(-100%)',
      }}
    />
  )
}

export const browserCameraHost: CameraHost = {
  readSide: specimen => readAssetBytes(SPECIMEN_SIDE_ASSETS[specimen]),
  readSurface: () => readAssetBytes(WOOD_SURFACE_ASSET),
  Player,
}
