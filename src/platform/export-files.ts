import { Directory } from 'expo-file-system'

import type { ExportFiles } from '@/services/export-files'

import { createDeviceFileStorage } from './file-storage'

export function createDeviceExportFiles(directory: Directory): ExportFiles {
  return {
    listExportIds: createDeviceFileStorage(directory).listFileNames,
    writeExport(exportId, fileName, bytes) {
      const storage = createDeviceFileStorage(new Directory(directory, exportId))
      storage.writeFile(fileName, bytes)
      return storage.getFileUri(fileName)
    },
    deleteExport(exportId) {
      const exportDirectory = new Directory(directory, exportId)
      if (exportDirectory.exists) exportDirectory.delete()
    },
  }
}
