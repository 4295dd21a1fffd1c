import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/interactions';

/** Fires one event, because the picker unmounts on it and `userEvent.paste` would then fire more. */
export async function pickDate(fieldName: RegExp, date: string): Promise<void> {
  await pressButton(fieldName);
  fireEvent.changeText(await screen.findByLabelText('Date picker'), date);
}
