import { type Directory, File } from 'expo-file-system'

import type { FileStorage } from '@/services/file-storage'

export function createDeviceFileStorage(directory: Directory): FileStorage {
  return {
    listFileNames: () => directory.list().map(entry => entry.name),
    hasFile: fileName => new File(directory, fileName).exists,
    getFileUri: fileName => new File(directory, fileName).uri,
    readFile: fileName => new File(directory, fileName).bytes(),
    writeFile(fileName, bytes) {
      directory.create({ idempotent: true, intermediates: true })
      new File(directory, fileName).write(bytes)
    },
    deleteFile(fileName) {
      const file = new File(directory, fileName)
      if (file.exists) file.delete()
    },
  }
}
