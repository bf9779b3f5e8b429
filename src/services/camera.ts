import type { ComponentType, Ref } from 'react'

import type { AnalyzedFrame } from '@/domain/camera-frame'
import type { Point, Size } from '@/domain/geometry'

import type { Permission } from './permission'

/** Every call can reject while the camera delivers no frames. */
export interface CameraController {
  /** Returns a JPEG whose EXIF orientation matches the screen. It writes no file. */
  capturePhoto(): Promise<Uint8Array>
  setFocusPoint(viewPoint: Point): Promise<void>
  /** The torch switches off whenever the camera stops. */
  setTorchEnabled(isEnabled: boolean): Promise<void>
}

export interface CameraPreviewProps {
  ref: Ref<CameraController>
  /** The picture covers this size, and its overflow is cropped equally on both sides. */
  size: Size
  isActive: boolean
  /** Frames that arrive before the previous call has returned are dropped. */
  onFrame(frame: AnalyzedFrame): void
  /** Called when the system suspends the camera. Frames resume without any further call. */
  onInterruption(): void
  onError(error: Error): void
}

export interface CameraDevice {
  hasTorch: boolean
  Preview: ComponentType<CameraPreviewProps>
}

export interface Camera {
  permission: Permission
  /** Returns the rear camera, or null when there is none. It needs no permission. */
  findDevice(): Promise<CameraDevice | null>
}
