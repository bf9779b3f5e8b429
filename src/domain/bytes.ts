// In this file a `signature` is a string whose character codes are byte values.

export function hasSignatureAt(bytes: Uint8Array, signature: string, offset: number): boolean {
  return [...signature].every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  )
}

export function includesSignature(bytes: Uint8Array, signature: string): boolean {
  const firstByte = signature.charCodeAt(0)
  let offset = bytes.indexOf(firstByte)
  while (offset >= 0 && !hasSignatureAt(bytes, signature, offset)) {
    offset = bytes.indexOf(firstByte, offset + 1)
  }
  return offset >= 0
}

export function concatenateBytes(first: ArrayLike<number>, second: ArrayLike<number>): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length)
  bytes.set(first)
  bytes.set(second, first.length)
  return bytes
}
