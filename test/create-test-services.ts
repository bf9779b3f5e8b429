import { nodeCameraHost } from '@dev/fakes/camera/node-camera-host'
import { loadNodeCardScanner } from '@dev/fakes/card-scanner/load-node-card-scanner'
import { createFakeServices } from '@dev/fakes/create-fake-services'
import { createNodeFontFiles } from '@dev/fakes/node-font-files'
import { nodePhotoCodec } from '@dev/fakes/node-photo-codec'

/** Returns the fakes, with the clock at noon local time on 2027-01-08. */
export async function createTestServices() {
  const services = createFakeServices({
    cameraHost: nodeCameraHost,
    cardScanner: await loadNodeCardScanner(),
    fontFiles: createNodeFontFiles(),
    photoCodec: nodePhotoCodec,
  })
  services.clock.setTime(new Date(2027, 0, 8, 12))
  return services
}
