import fc from 'fast-check'

import { createSearchIndex, searchDocuments } from './document-search'

function isMatch(fields, query) {
  const index = createSearchIndex([{ title: 'Card', holderName: null, number: null, ...fields }])
  return searchDocuments(index, query).length === 1
}

describe('searchDocuments', () => {
  it('matches every document for a blank query', () => {
    expect(isMatch({}, '  ')).toBe(true)
  })

  it('matches part of the title', () => {
    expect(isMatch({ title: 'My passport' }, 'PASS')).toBe(true)
  })

  it('matches words of the title and the holder name in any order', () => {
    expect(isMatch({ title: 'Passport', holderName: 'Alex Specimen' }, 'specimen pass')).toBe(true)
  })

  it('requires every word of the query', () => {
    expect(isMatch({ title: 'Passport', holderName: 'Alex' }, 'sam passport')).toBe(false)
  })

  it('does not search the notes', () => {
    expect(isMatch({ notes: 'Renew soon' }, 'renew')).toBe(false)
  })

  describe.each([
    ['José', 'JOSE'],
    ['Jos\u00e9', 'Jose\u0301'],
    ['Nguyễn Đặng', 'nguyen dang'],
    ['Weiß', 'WEISS'],
    ['WEIẞ', 'weiss'],
    ['SØREN', 'soren'],
    ['Łukasz', 'lukasz'],
    ['Işık', 'ISIK'],
    ['İpek', 'ipek'],
    ['Æsa Þórðar', 'aesa thordar'],
    ['ΟΔΥΣΣΕΑΣ', 'Οδυσσέας'],
    ['Фёдор', 'ФЕДОР'],
    ['مُحَمَّد', 'محمد'],
    ['O’Brien', "o'brien"],
    ['O´Brien', 'obrien'],
    ['Jean-Luc', 'jean luc'],
    ['Alex\u00a0Specimen', ' alex   specimen '],
    ['Ａｌｅｘ', '\u200ealex'],
    ['Alex ❤\ufe0f', 'alex ❤'],
  ])('with the spellings "%s" and "%s"', (first, second) => {
    it('finds each by the other', () => {
      expect(isMatch({ holderName: first }, second)).toBe(true)
      expect(isMatch({ holderName: second }, first)).toBe(true)
    })
  })

  it.each(['ab123456', 'AB 12 34 56', '2-3.4', '12\u201134'])(
    'ignores separators in the number for "%s"',
    query => {
      expect(isMatch({ number: 'AB-123.45 6' }, query)).toBe(true)
    },
  )

  it('requires the digits of the number in order', () => {
    expect(isMatch({ number: '1234 5678' }, '5678 1234')).toBe(false)
  })

  it.each(['.', '.*', '[a-z]', '(', '\\', '^C', '•', '😀'])('reads "%s" as literal text', query => {
    expect(isMatch({ title: 'Card', number: '12345' }, query)).toBe(false)
    expect(isMatch({ title: `Card ${query}` }, query)).toBe(true)
  })

  it('keeps matching while a title is typed character by character', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), fc.nat(10), (title, length) => {
      expect(isMatch({ title }, [...title].slice(0, length).join(''))).toBe(true)
    })

    fc.assert(property, { seed: 1 })
  })
})
