import { Asset } from 'expo-asset'

export async function readAssetBytes(assetId: number): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(Asset.fromModule(assetId).uri)
  return new Uint8Array(await response.arrayBuffer())
}
