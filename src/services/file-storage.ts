/** One flat directory that is private to the app and excluded from backups. */
export interface FileStorage {
  listFileNames(): string[]
  hasFile(fileName: string): boolean
  /** The URI is valid for this launch only: the container path changes between iOS installs. */
  getFileUri(fileName: string): string
  readFile(fileName: string): Promise<Uint8Array>
  /** Not atomic: when it throws, as on a full disk, a partial file may remain. */
  writeFile(fileName: string, bytes: Uint8Array): void
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): void
}
