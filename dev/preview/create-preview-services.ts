import cardScannerAsset from '@dev/fakes/card-scanner/card-scanner.wasm'
import { createWasmCardScanner } from '@dev/fakes/card-scanner/wasm-card-scanner'
import { createFakeServices, type FakeServices } from '@dev/fakes/create-fake-services'
import boldFont from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'

import { browserPhotoCodec } from './browser-photo-codec'
import { restorePhoneState } from './phone-state'
import { readAssetBytes } from './read-asset-bytes'

export async function createPreviewServices(): Promise<FakeServices> {
  const services = createFakeServices({
    cardScanner: await createWasmCardScanner(await readAssetBytes(cardScannerAsset)),
    fontFiles: { readBoldFont: () => readAssetBytes(boldFont) },
    photoCodec: browserPhotoCodec,
  })
  await restorePhoneState(services)
  return services
}
