import { encodeBase64 } from './base64'

describe('encodeBase64', () => {
  it('agrees with Node for an input of several chunks', () => {
    const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 251)

    expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'))
  })
})
