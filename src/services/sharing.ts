export type ExportMimeType = 'image/jpeg' | 'application/pdf'

/** The system share sheet. */
export interface Sharing {
  /** True on Android, where the receiving app may read the file after `shareFile` resolves. */
  canReceiverReadLater(): boolean
  /** Resolves when the sheet closes. The system does not report whether the file was sent. */
  shareFile(fileUri: string, mimeType: ExportMimeType): Promise<void>
}
