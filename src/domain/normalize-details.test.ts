import { createDetailsFixture } from '@test/document-fixtures'

import { normalizeDetails } from './normalize-details'

describe('normalizeDetails', () => {
  it.each([
    ['trims spaces', 'title', '  Gym\u00a0', 'Gym'],
    ['trims the direction marks of copied text', 'number', '\u202a1234\u202c ', '1234'],
    ['composes accents', 'holderName', 'Jose\u0301', 'Jos\u00e9'],
    ['keeps case, apostrophes and emoji', 'title', 'Søren’s ID 👨‍👩‍👧', 'Søren’s ID 👨‍👩‍👧'],
    ['keeps inner line breaks', 'notes', 'First\n\nSecond\n', 'First\n\nSecond'],
    ['converts a blank optional value to null', 'notes', ' \n', null],
    ['converts an invisible title to an empty one', 'title', '\u200b', ''],
  ])('%s', (_description, fieldName, typedText, expected) => {
    const details = normalizeDetails(createDetailsFixture({ [fieldName]: typedText }))

    expect(details[fieldName]).toBe(expected)
  })
})
