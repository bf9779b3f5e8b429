import { createFakeClock } from '@dev/fakes/fake-clock'

import { createDiagnosticsStore } from './diagnostics-store'

describe('recordError', () => {
  it('omits the error message, which can hold a field value', () => {
    const store = createDiagnosticsStore({ clock: createFakeClock() })

    store.getState().recordError('createDocument', new RangeError('number X12345678 is invalid'))

    expect(store.getState().entries).toEqual([
      { time: expect.any(Date), operation: 'createDocument', errorName: 'RangeError' },
    ])
  })

  it('keeps at most 20 entries', () => {
    const store = createDiagnosticsStore({ clock: createFakeClock() })

    for (let index = 0; index < 25; index++) store.getState().recordError('render', new Error())

    expect(store.getState().entries).toHaveLength(20)
  })
})
