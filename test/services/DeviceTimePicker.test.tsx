import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import type { PropsWithChildren } from 'react'
import { I18nextProvider } from 'react-i18next'
import { Platform } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { I18N_INSTANCES } from '@/i18n/translations'
import { DeviceTimePicker } from '@/services/DeviceTimePicker'

// The Android half of the library requires its native modules at import.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } },
)

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
}
const SELECTED_DATE = new Date('2020-01-15T07:05:00Z')
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } }

const onConfirm = jest.fn()
const onCancel = jest.fn()

function Providers({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <I18nextProvider i18n={I18N_INSTANCES.en}>{children}</I18nextProvider>
    </SafeAreaProvider>
  )
}

const createPicker = () => (
  <DeviceTimePicker
    time="19:30"
    title="Reminder time"
    onConfirm={(time) => onConfirm(time)}
    onCancel={onCancel}
  />
)
const renderPicker = () => render(createPicker(), { wrapper: Providers })

// The sheet's entry animation would otherwise outlive the test.
jest.useFakeTimers()

beforeEach(() => jest.clearAllMocks())

if (Platform.OS === 'ios') {
  const turnSpinner = () => fireEvent(screen.getByLabelText('Reminder time'), 'change', CHANGE_EVENT)

  test('Done without a change confirms the initial time', async () => {
    await renderPicker()
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }))
    expect(onConfirm.mock.calls).toEqual([['19:30']])
  })

  test('Done confirms the selection as HH:mm', async () => {
    await renderPicker()
    await turnSpinner()
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }))
    expect(onConfirm.mock.calls).toEqual([['07:05']])
  })

  test('Cancel discards the selection', async () => {
    await renderPicker()
    await turnSpinner()
    await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))
    expect(onCancel).toHaveBeenCalledTimes(1)
    expect(onConfirm).not.toHaveBeenCalled()
  })
} else {
  const openDialog = jest.mocked(DateTimePickerAndroid.open)
  const getDialogOptions = () => openDialog.mock.calls[0][0]

  test('opens the dialog at the initial time', async () => {
    await renderPicker()
    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      timeZoneName: 'UTC',
      value: new Date('2020-01-15T19:30:00Z'),
    })
  })

  test('a later render does not open the dialog again', async () => {
    await renderPicker()
    await screen.rerender(createPicker())
    expect(openDialog).toHaveBeenCalledTimes(1)
  })

  test('the positive button confirms the selection as HH:mm', async () => {
    await renderPicker()
    getDialogOptions().onValueChange!(CHANGE_EVENT, SELECTED_DATE)
    expect(onConfirm.mock.calls).toEqual([['07:05']])
  })

  test('dismissing the dialog cancels', async () => {
    await renderPicker()
    getDialogOptions().onDismiss!()
    expect(onCancel).toHaveBeenCalledTimes(1)
  })

  test('unmounting closes the dialog', async () => {
    await renderPicker()
    await screen.unmount()
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time')
  })
}
