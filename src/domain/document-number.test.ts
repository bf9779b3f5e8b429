import fc from 'fast-check'

import { getUnmaskedSuffix, maskDocumentNumber } from './document-number'

describe('maskDocumentNumber', () => {
  it.each([
    ['X12345678', '•••••5678'],
    ['12345', '•2345'],
    ['0042 7719', '•••••7719'],
    ['$&.*[a-z]', '•••••a-z]'],
  ])('masks all but the last 4 characters of %s', (number, expected) => {
    expect(maskDocumentNumber(number)).toBe(expected)
  })

  it.each([
    ['1234', '•••4'],
    ['12', '•2'],
    ['1', '1'],
  ])('masks all but the last character of %s', (number, expected) => {
    expect(maskDocumentNumber(number)).toBe(expected)
  })

  it.each([
    ['a decomposed accent', 'E\u0301'],
    ['an emoji', '😀'],
    ['an emoji with a skin tone', '👍🏽'],
    ['joined emoji', '👨‍👩‍👧'],
    ['a flag', '🇩🇪'],
  ])('counts %s as one character', (_description, character) => {
    expect(maskDocumentNumber(`${character}123${character}`)).toBe(`•123${character}`)
  })
})

describe('getUnmaskedSuffix', () => {
  it('returns the visible characters', () => {
    expect(getUnmaskedSuffix('X12345678')).toBe('5678')
  })

  it('never returns more than 4 characters, or a whole number of 2 or more', () => {
    const property = fc.property(fc.string({ minLength: 2, maxLength: 30 }), number => {
      expect(getUnmaskedSuffix(number).length).toBeLessThan(Math.min(5, number.length))
    })

    fc.assert(property, { seed: 1 })
  })
})
