import { Directory, Paths } from 'expo-file-system'

import privateDirectory from './private-directory.json'

function createDirectory(parent: Directory, ...pathSegments: string[]): Directory {
  const directory = new Directory(parent, ...pathSegments)
  directory.create({ idempotent: true, intermediates: true })
  return directory
}

/** Returns a child of the directory that the config plugin excludes from backups. */
export function createPrivateDirectory(name: string): Directory {
  return createDirectory(Paths.document, privateDirectory.name, name)
}

/** The system never backs up the cache, and may delete it at any time. */
export function createCacheDirectory(name: string): Directory {
  return createDirectory(Paths.cache, name)
}
