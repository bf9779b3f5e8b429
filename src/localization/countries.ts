import isoCountries from 'i18n-iso-countries/langs/en.json'

import { normalizeSearchText } from '@/domain/search-text'

import everydayNames from './en/country-names.json'

const ISO_NAMES: Record<string, string | string[]> = isoCountries.countries
/** For the countries whose first ISO name is formal, such as "Syrian Arab Republic". */
const EVERYDAY_NAMES: Record<string, string> = everydayNames

interface CountryEntry {
  code: string
  /** The normalized display name. */
  name: string
  /** Every normalized name, and the code. */
  aliases: string[]
}

/** Returns the display name first. `code` is an ISO 3166-1 alpha-2 code, here and below. */
function listCountryNames(code: string): string[] {
  return [EVERYDAY_NAMES[code] ?? [], ISO_NAMES[code] ?? []].flat()
}

export function getCountryName(code: string): string {
  return listCountryNames(code)[0] ?? code
}

/** Returns all countries, in alphabetical order. */
export function createCountryIndex(): CountryEntry[] {
  return Object.keys(ISO_NAMES)
    .map(code => ({
      code,
      name: normalizeSearchText(getCountryName(code)),
      aliases: [code, ...listCountryNames(code)].map(normalizeSearchText),
    }))
    .sort((first, second) => (first.name < second.name ? -1 : 1))
}

/** Returns the codes of exact matches, then of names that start with `query`, then of the rest. */
export function searchCountries(index: readonly CountryEntry[], query: string): string[] {
  const text = normalizeSearchText(query)
  const matches = new Set([
    ...index.filter(({ aliases }) => aliases.includes(text)),
    ...index.filter(({ name }) => name.startsWith(text)),
    ...index.filter(({ aliases }) => aliases.some(alias => alias.includes(text))),
  ])
  return [...matches].map(({ code }) => code)
}
