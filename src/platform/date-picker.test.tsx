import '@/localization/i18n'

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { NavigationContainer } from '@react-navigation/native'
import { createTestServices } from '@test/create-test-services'
import { pressButton } from '@test/user-actions'
import { act, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { ServicesContext } from '@/services/services-context'
import { SheetProvider } from '@/ui/SheetProvider'

import { createDeviceDatePicker } from './date-picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

async function openDialog(platform) {
  const replacedProperty = jest.replaceProperty(Platform, 'OS', platform)
  const { Dialog } = createDeviceDatePicker()
  replacedProperty.restore()
  const handlers = { onSelect: jest.fn(), onCancel: jest.fn() }
  await render(
    <ServicesContext value={await createTestServices()}>
      <SheetProvider>
        <NavigationContainer>
          <Dialog isOpen title='Expiry date' initialDate='2027-02-11' {...handlers} />
        </NavigationContainer>
      </SheetProvider>
    </ServicesContext>,
  )
  return handlers
}

beforeEach(() => jest.clearAllMocks())

describe('the date picker on Android', () => {
  it('opens on the list of years, at local midnight of initialDate', async () => {
    await openDialog('android')

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ value: new Date(2027, 1, 11), startOnYearSelection: true }],
    ])
  })

  it('reports the selected calendar date', async () => {
    const { onSelect } = await openDialog('android')

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2037, 4, 2, 23, 59))

    expect(onSelect).toHaveBeenCalledWith('2037-05-02')
  })

  it('closes the system dialog when it unmounts', async () => {
    await openDialog('android')

    await screen.unmount()

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
  })
})

describe('the date picker on iOS', () => {
  it('reports the spinner’s date only on Done', async () => {
    const { onSelect } = await openDialog('ios')

    await act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2037, 4, 2)))
    await pressButton('Done')

    expect(onSelect.mock.calls).toEqual([['2037-05-02']])
  })

  it('cancels when its sheet is closed', async () => {
    const { onCancel } = await openDialog('ios')

    await pressButton('Close')

    expect(onCancel).toHaveBeenCalledTimes(1)
  })
})
