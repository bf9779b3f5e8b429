import { VisionCamera } from 'react-native-vision-camera'

import type { Camera, CameraDevice } from '@/services/camera'
import type { PermissionStatus } from '@/services/permission'

import { CameraPreview } from './CameraPreview'

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'requestable',
  denied: 'denied',
  restricted: 'denied',
} as const

async function getPermissionStatus(): Promise<PermissionStatus> {
  return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus]
}

async function findDevice(): Promise<CameraDevice | null> {
  const factory = await VisionCamera.createDeviceFactory()
  // The main lens of some iPhones cannot focus on a card that fills the view. A dual-wide camera
  // switches to its ultra-wide lens at that distance.
  const device =
    factory.cameraDevices.find(
      ({ position, type }) => position === 'back' && type === 'dual-wide',
    ) ?? factory.getDefaultCamera('back')
  if (!device) return null
  return {
    hasTorch: device.hasTorch,
    Preview: props => <CameraPreview {...props} device={device} />,
  }
}

export function createDeviceCamera(): Camera {
  return {
    permission: {
      getPermissionStatus,
      requestPermission: () => VisionCamera.requestCameraPermission().then(getPermissionStatus),
    },
    findDevice,
  }
}
