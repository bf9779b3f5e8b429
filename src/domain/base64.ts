/** Keeps the argument count of `String.fromCharCode` within every engine's limit. */
const BYTES_PER_CHUNK = 8192

export function encodeBase64(bytes: Uint8Array): string {
  let binary = ''
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    const chunk = bytes.subarray(offset, offset + BYTES_PER_CHUNK)
    // Spreading `chunk` would run an iterator for each byte, which is slow without a JIT.
    binary += Reflect.apply(String.fromCharCode, null, chunk)
  }
  return btoa(binary)
}
