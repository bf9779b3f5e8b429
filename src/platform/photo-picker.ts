import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker'

import type { PhotoPicker, PickedPhoto } from '@/services/photo-picker'

import { convertPhoto } from './convert-photo'

/** With these options both platforms copy the original file and decode nothing. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
}

const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator']

function getPickedPhoto({ assets }: ImagePickerResult): PickedPhoto | null {
  if (!assets?.[0]) return null
  const { uri, width, height, mimeType = null } = assets[0]
  // On Android, `fileSize` is the size that the provider reports, which may differ from the copy's.
  return { uri, width, height, mimeType, byteLength: new File(uri).size }
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    pickPhoto: () => launchImageLibraryAsync(PICKER_OPTIONS).then(getPickedPhoto),
    async getPendingPhoto() {
      const result = await getPendingResultAsync()
      return result && 'assets' in result ? getPickedPhoto(result) : null
    },
    readBytes({ uri }, offset, byteCount) {
      const handle = new File(uri).open(FileMode.ReadOnly)
      try {
        handle.offset = offset
        return handle.readBytes(byteCount)
      } finally {
        handle.close()
      }
    },
    convertPhoto,
    async clearCache() {
      for (const name of CACHE_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, name)
        if (directory.exists) directory.delete()
      }
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
    },
  }
}
