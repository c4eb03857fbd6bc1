import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../../components/Button', () => ({ Button: 'Button' }));

const EXPECTED_OPTIONS = {
  value: new Date(2026, 2, 14),
  minimumDate: undefined,
  maximumDate: new Date(2026, 2, 31),
};
const PICKED_DATE = new Date(2026, 2, 20, 23, 59);

afterEach(() => jest.restoreAllMocks());

function renderPicker(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const handleChange = jest.fn();
  render(
    <NativeDatePicker
      label="Date"
      value="2026-03-14"
      maximumDate="2026-03-31"
      onChange={handleChange}
    />,
  );
  return handleChange;
}

test('on iOS, the inline picker exchanges local calendar dates', () => {
  const handleChange = renderPicker('ios');
  const picker = screen.getByLabelText('Date');
  expect(picker.props).toMatchObject(EXPECTED_OPTIONS);

  fireEvent(picker, 'valueChange', {}, PICKED_DATE);
  expect(handleChange).toHaveBeenCalledWith('2026-03-20');
});

test('on Android, a button opens the dialog with the same options', () => {
  const handleChange = renderPicker('android');
  fireEvent.press(screen.root);
  const [options] = DateTimePickerAndroid.open.mock.lastCall;
  expect(options).toMatchObject(EXPECTED_OPTIONS);

  options.onValueChange({}, PICKED_DATE);
  expect(handleChange).toHaveBeenCalledWith('2026-03-20');
});
