/**
 * Temporary files for the share sheet. Each export has its own directory, so two exports with the
 * same file name never have the same URI.
 */
export interface ExportFiles {
  listExportIds(): string[]
  /** Returns the file's URI. When it throws, as on a full disk, a partial file may remain. */
  writeExport(exportId: string, fileName: string, bytes: Uint8Array): string
  /** Does nothing when the export does not exist. */
  deleteExport(exportId: string): void
}
