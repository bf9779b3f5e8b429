import { settingsSchema } from './settings'

describe('settingsSchema', () => {
  it('keeps lockEnabled when another field is invalid', () => {
    const settings = settingsSchema.parse({ lockEnabled: true, appearance: 'sepia' })

    expect(settings).toMatchObject({ lockEnabled: true, appearance: 'system' })
  })
})
