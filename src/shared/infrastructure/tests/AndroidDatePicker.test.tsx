import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker() {
  const props = {
    title: 'Planned start',
    initialDate: '2027-03-15',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<AndroidDatePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.calls[0]![0];
}

function confirmDate(date: Date) {
  getDialogOptions().onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
}

beforeEach(() => jest.clearAllMocks());

test('opens the dialog at initialDate', () => {
  renderPicker();

  expect(getDialogOptions()).toMatchObject({ mode: 'date', value: new Date('2027-03-15T12:00') });
});

test.each(['2027-04-01T00:30', '2027-04-01T23:30'])('confirms the local day of %s', localTime => {
  const { onConfirm } = renderPicker();

  confirmDate(new Date(localTime));

  expect(onConfirm).toHaveBeenCalledWith('2027-04-01');
});

test('cancels when the dialog is dismissed', () => {
  const { onCancel } = renderPicker();

  getDialogOptions().onDismiss!();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('cancels when the dialog cannot open', () => {
  const { onCancel } = renderPicker();

  getDialogOptions().onError!(
    new Error('Tried to open a DatePicker dialog while not attached to an Activity'),
  );

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog on a re-render', () => {
  const props = renderPicker();

  screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the onConfirm of the latest render', () => {
  const props = renderPicker();
  const latestOnConfirm = jest.fn();
  screen.rerender(<AndroidDatePicker {...props} onConfirm={latestOnConfirm} />);

  confirmDate(new Date('2027-04-01T12:00'));

  expect(latestOnConfirm).toHaveBeenCalledWith('2027-04-01');
});

test('dismisses the dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
