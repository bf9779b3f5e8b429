import { useEffect, useEffectEvent, useState } from 'react'

import type { CameraDevice } from '@/services/camera'
import { useServices } from '@/services/services-context'
import { usePermission } from '@/services/use-permission'
import { useRecordError } from '@/store/stores-context'

export interface ScannerProblem {
  kind: 'requestable' | 'denied' | 'missing' | 'cameraFailed' | 'captureFailed'
  /** Absent when the user can do nothing about it. */
  onResolve?(): void
}

/** Both fields are absent while the device and the permission are being read. */
interface CameraAccess {
  device?: CameraDevice
  problem?: ScannerProblem
}

/** Finds the camera, and asks for permission to use it. */
export function useCameraAccess(): CameraAccess {
  const { camera, systemSettings } = useServices()
  const recordError = useRecordError()
  const permission = usePermission(camera.permission)
  const [device, setDevice] = useState<CameraDevice | 'loading' | 'missing' | 'failed'>('loading')

  useEffect(() => {
    if (device !== 'loading') return
    camera.findDevice().then(
      foundDevice => setDevice(foundDevice ?? 'missing'),
      error => {
        recordError('findDevice', error)
        setDevice('failed')
      },
    )
  }, [camera, device, recordError])

  function requestPermission(): void {
    permission.requestPermission().catch(error => recordError('requestPermission', error))
  }

  function openSettings(): void {
    systemSettings.openAppSettings().catch(error => recordError('openAppSettings', error))
  }

  // After a first refusal on Android the status is unchanged, so the prompt does not loop.
  const shouldPrompt = typeof device === 'object' && permission.status === 'requestable'
  const showPrompt = useEffectEvent(requestPermission)
  useEffect(() => {
    if (shouldPrompt) showPrompt()
  }, [shouldPrompt])

  if (device === 'loading' || permission.status === null) return {}
  if (device === 'missing') return { problem: { kind: 'missing' } }
  if (device === 'failed') {
    return { problem: { kind: 'cameraFailed', onResolve: () => setDevice('loading') } }
  }
  if (permission.status === 'granted') return { device }
  const onResolve = permission.status === 'denied' ? openSettings : requestPermission
  return { problem: { kind: permission.status, onResolve } }
}
