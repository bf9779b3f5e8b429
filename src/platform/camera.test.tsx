import { act, render } from '@testing-library/react-native'
import { createRef } from 'react'
import { useFrameOutput, usePhotoOutput, VisionCamera } from 'react-native-vision-camera'

import { createDeviceCamera } from './camera'
import { analyzeCameraFrame } from './card-scanner'

jest.mock('./card-scanner', () => ({
  analyzeCameraFrame: jest.fn(() => ({ crop: null, brightness: 0.5, sharpness: 0 })),
}))
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: nextValue => (value = nextValue),
  }),
}))
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useFrameOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: {
    createDeviceFactory: async () => ({ cameraDevices: [], getDefaultCamera: () => ({}) }),
  },
}))

async function renderPreview() {
  const { Preview } = await createDeviceCamera().findDevice()
  const props = { ref: createRef(), onFrame: jest.fn(), onError: jest.fn() }
  await render(<Preview {...props} />)
  return props
}

/** Runs the worklet for each frame before the JavaScript thread receives any result. */
async function deliverFrames(frameCount: number) {
  const frames = Array.from({ length: frameCount }, () => ({
    width: 1280,
    height: 960,
    orientation: 'left',
    dispose: jest.fn(),
  }))
  await act(async () => frames.forEach(frame => useFrameOutput.mock.lastCall[0].onFrame(frame)))
  return frames
}

describe('the frame worklet', () => {
  it('delivers the analysis with the layout of the frame', async () => {
    const { onFrame } = await renderPreview()

    await deliverFrames(1)

    expect(onFrame.mock.lastCall[0]).toMatchObject({
      width: 1280,
      orientation: 'left',
      brightness: 0.5,
    })
  })

  it('drops frames only while a result is pending', async () => {
    const { onFrame } = await renderPreview()

    await deliverFrames(3)
    await deliverFrames(3)

    expect(onFrame).toHaveBeenCalledTimes(2)
  })

  it('disposes both analyzed and dropped frames', async () => {
    await renderPreview()

    const frames = await deliverFrames(2)

    expect(frames.map(frame => frame.dispose.mock.calls.length)).toEqual([1, 1])
  })

  it('reports a failed analysis as an error', async () => {
    const { onError } = await renderPreview()
    analyzeCameraFrame.mockImplementationOnce(() => {
      throw new RangeError('planes is empty')
    })

    await deliverFrames(1)

    expect(onError.mock.lastCall[0].message).toContain('planes is empty')
  })
})

describe('createDeviceCamera', () => {
  it("copies the photo's bytes before it disposes the photo", async () => {
    const memory = Uint8Array.of(1, 2, 3)
    const photo = { getFileDataAsync: async () => memory.buffer, dispose: () => memory.fill(0) }
    usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo })
    const { ref } = await renderPreview()

    const jpegBytes = await ref.current.capturePhoto()

    expect([...jpegBytes]).toEqual([1, 2, 3])
    expect([...memory]).toEqual([0, 0, 0])
  })

  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'requestable'],
    ['restricted', 'denied'],
  ])('maps the permission status "%s" to "%s"', async (status, expected) => {
    VisionCamera.cameraPermissionStatus = status

    expect(await createDeviceCamera().permission.getPermissionStatus()).toBe(expected)
  })
})
