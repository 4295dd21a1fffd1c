import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { ThemePreference } from '../../ui';
import { IosDatePicker } from '../IosDatePicker';
import { renderWithTheme } from './renderWithTheme';

async function renderPicker(preference?: ThemePreference) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderWithTheme(
    <IosDatePicker title="Planned start" initialDate="2027-03-15" {...callbacks} />,
    preference,
  );
  return callbacks;
}

function getCalendar() {
  return screen.UNSAFE_getByType(DateTimePicker);
}

function selectDate(date: Date) {
  fireEvent(getCalendar(), 'valueChange', {}, date);
}

test('confirms initialDate when no other day is selected', async () => {
  const { onConfirm } = await renderPicker();

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-15');
});

test.each(['2027-04-01T00:30', '2027-04-01T23:30'])('confirms the local day of %s', async localTime => {
  const { onConfirm } = await renderPicker();

  selectDate(new Date(localTime));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['2027-04-01']]);
});

test('discards the selection when the sheet is closed', async () => {
  const { onConfirm, onCancel } = await renderPicker();

  selectDate(new Date('2027-04-01T12:00'));
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test("follows the app's theme rather than the system's", async () => {
  await renderPicker('dark');

  expect(getCalendar().props).toMatchObject({ themeVariant: 'dark', accentColor: '#60A5FA' });
});
