import cardScannerAsset from '@dev/fakes/card-scanner/card-scanner.wasm'
import { createWasmCardScanner } from '@dev/fakes/card-scanner/wasm-card-scanner'
import { createFakeServices, type FakeServices } from '@dev/fakes/create-fake-services'
import boldFont from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'

import { browserCameraHost } from './browser-camera-host'
import { browserPhotoCodec } from './browser-photo-codec'
import { restorePhoneState } from './phone-state'
import { readAssetBytes } from './read-asset-bytes'

export async function createPreviewServices(): Promise<FakeServices> {
  const services = createFakeServices({
    cameraHost: browserCameraHost,
    cardScanner: await createWasmCardScanner(await readAssetBytes(cardScannerAsset)),
    fontFiles: { readBoldFont: () => readAssetBytes(boldFont) },
    photoCodec: browserPhotoCodec,
  })
  await restorePhoneState(services)
  // The scan after a save starts at the card's front again.
  services.imageFiles.state.subscribe(services.camera.restartScene)
  return services
}
