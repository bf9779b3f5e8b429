import { createCountryIndex, getCountryName, searchCountries } from './countries'

const index = createCountryIndex()

describe('getCountryName', () => {
  it.each([
    ['DE', 'Germany'],
    ['GB', 'United Kingdom'],
    ['US', 'United States'],
    ['SY', 'Syria'],
  ])('returns the everyday name of %s', (code, expected) => {
    expect(getCountryName(code)).toBe(expected)
  })

  it('returns an unknown code unchanged', () => {
    expect(getCountryName('ZZ')).toBe('ZZ')
  })
})

describe('searchCountries', () => {
  it('sorts by name, ignoring accents', () => {
    expect(searchCountries(index, '').slice(0, 3)).toEqual(['AF', 'AX', 'AL'])
  })

  it.each([
    ['uk', 'GB'],
    ['USA', 'US'],
    ['ger', 'DE'],
    ['turkey', 'TR'],
    ['turkiye', 'TR'],
    ["cote d'ivoire ", 'CI'],
    ['guinea', 'GN'],
  ])('ranks the best match for "%s" first', (query, expected) => {
    expect(searchCountries(index, query)[0]).toBe(expected)
  })
})
