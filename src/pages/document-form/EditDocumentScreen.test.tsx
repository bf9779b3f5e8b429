import { readStoredDocuments } from '@test/document-fixtures'
import { readImageMetadata } from '@test/image-pixels'
import { enterText, pressButton, pressControl } from '@test/user-actions'
import { getListedTitles, openDocument } from '@test/wallet-actions'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { TextInput } from 'react-native'

const LENGTH_LIMITS = [
  ['Title', 60, 'title'],
  ['Name on document', 80, 'holderName'],
  ['Document number', 30, 'number'],
  ['Notes', 500, 'notes'],
]

async function openForm(fixture) {
  const services = await openDocument(fixture)
  await pressButton('Edit details')
  return services
}

/** Presses Save, and returns the stored document. */
async function saveForm(services) {
  await pressButton('Save')
  await screen.findByRole('button', { name: 'Share a copy' })
  return readStoredDocuments(services)[0]
}

async function selectType(name) {
  await pressButton(/^Type/)
  await pressControl('radio', name)
}

describe('the type', () => {
  it('has 8 options', async () => {
    await openForm()

    await pressButton(/^Type/)

    expect(screen.getAllByRole('radio')).toHaveLength(8)
  })

  it('changes a title that the user has not edited', async () => {
    await openForm({ title: 'ID card' })

    await selectType('Student ID')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Student ID')
  })

  it('keeps a title that the user has edited', async () => {
    await openForm({ title: 'ID card' })
    await enterText('Title', 'Campus')

    await selectType('Student ID')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Campus')
  })

  it('converts both stored sides when it changes the format', async () => {
    const services = await openForm({ back: 'id-card-back' })

    await selectType('Passport')
    await saveForm(services)

    const files = [...services.imageFiles.state.getState().files.values()]
    expect(await Promise.all(files.map(readImageMetadata))).toMatchObject([
      { width: 1476, height: 1039 },
      { width: 1476, height: 1039 },
    ])
  })
})

describe('the text fields', () => {
  it('are trimmed when saved', async () => {
    const services = await openForm()

    await enterText('Title', '  Søren’s ID ')
    await enterText('Document number', '   ')

    expect(await saveForm(services)).toMatchObject({ title: 'Søren’s ID', number: null })
  })

  it('reject a blank title', async () => {
    const services = await openForm()

    await enterText('Title', '  ')
    await pressButton('Save')

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen()
    expect(readStoredDocuments(services)[0].title).toBe('National ID')
  })

  it.each(LENGTH_LIMITS)('reject "%s" above %i characters', async (label, maxLength) => {
    await openForm()

    await enterText(label, 'x'.repeat(maxLength + 1))

    expect(await screen.findByText(`Use ${maxLength} characters or fewer.`)).toBeOnTheScreen()
  })

  it.each(LENGTH_LIMITS)(
    'accept "%s" with %i decomposed letters and emoji',
    async (label, maxLength, fieldName) => {
      const services = await openForm()

      await enterText(label, 'e\u0301😀'.repeat(maxLength / 2))

      expect((await saveForm(services))[fieldName]).toBe('\u00e9😀'.repeat(maxLength / 2))
    },
  )

  it.each([
    ['Title', 'Name on document'],
    ['Name on document', 'Document number'],
    ['Document number', 'Notes'],
  ])('move the focus from "%s" to "%s" on the Next key', async (label, expectedLabel) => {
    await openForm()
    const focus = jest.mocked(TextInput.prototype.focus).mockClear()

    await fireEvent(screen.getByLabelText(label), 'submitEditing')

    await waitFor(() => expect(focus).toHaveBeenCalled())
    expect(focus.mock.contexts[0].props['aria-label']).toBe(expectedLabel)
  })

  it('use neither autocorrect nor autofill for the number', async () => {
    await openForm()

    expect(screen.getByLabelText('Document number').props).toMatchObject({
      autoComplete: 'off',
      autoCorrect: false,
      importantForAutofill: 'no',
    })
  })
})

describe('the country', () => {
  it('is selected from a search', async () => {
    const services = await openForm()

    await pressButton(/^Country/)
    await enterText('Search countries', 'turkey')
    await pressControl('radio', 'Türkiye')

    expect((await saveForm(services)).issueCountry).toBe('TR')
  })

  it('can be cleared', async () => {
    const services = await openForm({ issueCountry: 'DE' })

    await pressButton('Country, Germany')
    await pressControl('radio', 'No country')

    expect((await saveForm(services)).issueCountry).toBeNull()
  })
})

describe('the expiry date', () => {
  it('is selected in the system picker', async () => {
    const services = await openForm()

    await pressButton(/^Expiry date/)
    await act(async () => services.datePicker.state.getState().prompt.onSelect('2037-01-08'))

    expect((await saveForm(services)).expiryDate).toBe('2037-01-08')
  })

  it('is the initial date of the picker', async () => {
    const { datePicker } = await openForm({ expiryDate: '2031-05-02' })

    await pressButton('Expiry date, May 2, 2031')

    expect(datePicker.state.getState().prompt.initialDate).toBe('2031-05-02')
  })

  it('can be cleared', async () => {
    const services = await openForm({ expiryDate: '2031-05-02' })

    await pressButton('Clear expiry date')

    expect(screen.getByRole('button', { name: 'Expiry date, Optional' })).toBeOnTheScreen()
    expect((await saveForm(services)).expiryDate).toBeNull()
  })
})

describe('saving', () => {
  it('shows the change in the wallet', async () => {
    const services = await openForm()
    await enterText('Title', 'Renamed')

    await saveForm(services)
    await pressButton('Go back')

    expect(getListedTitles()).toEqual(['Renamed'])
  })

  it('writes once when Save is tapped twice before a render', async () => {
    const services = await openForm()
    const setValue = jest.spyOn(services.keyValueStorage, 'setValue')
    const { onClick } = screen.getByRole('button', { name: 'Save' }).props

    await act(async () => {
      onClick({})
      onClick({})
    })

    await screen.findByRole('button', { name: 'Share a copy' })
    expect(setValue).toHaveBeenCalledTimes(1)
  })

  it('shows an error and keeps the form on a full disk', async () => {
    const services = await openForm()
    services.imageFiles.state.setState({ isDiskFull: true })
    await selectType('Passport')

    await pressButton('Save')

    expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Type, Passport' })).toBeOnTheScreen()
    expect(screen.getByRole('img', { name: 'Front side' })).toBeOnTheScreen()
  })

  it('succeeds on a retry after a failure', async () => {
    const services = await openForm()
    await enterText('Title', 'Renamed')
    services.keyValueStorage.state.setState({ isDiskFull: true })
    await pressButton('Save')
    await screen.findByText('Couldn’t save')

    services.keyValueStorage.state.setState({ isDiskFull: false })

    expect((await saveForm(services)).title).toBe('Renamed')
  })
})

describe('going back', () => {
  it('asks nothing without changes', async () => {
    await openForm()

    await pressButton('Go back')

    expect(screen.getByRole('button', { name: 'Share a copy' })).toBeOnTheScreen()
  })

  it('keeps typed text after "Keep editing"', async () => {
    await openForm()
    await enterText('Notes', 'Unsaved')

    await pressButton('Go back')
    await pressButton('Keep editing')

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved')
  })

  it('leaves the document unchanged after "Discard changes"', async () => {
    await openForm()
    await enterText('Title', 'Unsaved')

    await pressButton('Go back')
    await pressButton('Discard changes')

    expect(screen.getByRole('heading', { name: 'National ID' })).toBeOnTheScreen()
  })
})
