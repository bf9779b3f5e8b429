import { getExpiringNext, sortDocuments } from './document-order'

const TODAY = '2027-01-08'

function createDocuments(...expiryDates) {
  return expiryDates.map(expiryDate => ({ expiryDate, createdAt: '2026-01-01T00:00:00.000Z' }))
}

describe('sortDocuments', () => {
  it('orders upcoming, then expired, then undated documents', () => {
    const documents = createDocuments(null, '2027-01-07', '2040-01-01')

    expect(sortDocuments(documents, TODAY)).toEqual(
      createDocuments('2040-01-01', '2027-01-07', null),
    )
  })

  it('puts the nearest upcoming date first, starting today', () => {
    const documents = createDocuments('2030-01-01', TODAY, '2027-02-01')

    expect(sortDocuments(documents, TODAY)).toEqual(
      createDocuments(TODAY, '2027-02-01', '2030-01-01'),
    )
  })

  it('puts the most recently expired document first', () => {
    const documents = createDocuments('2020-01-01', '2027-01-07')

    expect(sortDocuments(documents, TODAY)).toEqual(createDocuments('2027-01-07', '2020-01-01'))
  })

  it.each([null, '2020-01-01', '2030-01-01'])(
    'puts the newest first among those with expiryDate %s',
    expiryDate => {
      const older = { expiryDate, createdAt: '2026-01-01T00:00:00.000Z' }
      const newer = { expiryDate, createdAt: '2026-06-01T00:00:00.000Z' }

      expect(sortDocuments([older, newer], TODAY)).toEqual([newer, older])
    },
  )
})

describe('getExpiringNext', () => {
  it('returns at most 3 documents', () => {
    const documents = createDocuments(TODAY, '2028-01-01', '2029-01-01', '2030-01-01')

    expect(getExpiringNext(documents, TODAY)).toEqual(
      createDocuments(TODAY, '2028-01-01', '2029-01-01'),
    )
  })

  it('omits expired and undated documents', () => {
    expect(getExpiringNext(createDocuments('2027-01-07', null), TODAY)).toEqual([])
  })
})
