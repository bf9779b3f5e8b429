/** The bundled fonts as bytes, for Skia, which cannot see the fonts that the UI has loaded. */
export interface FontFiles {
  readBoldFont(): Promise<Uint8Array>
}
