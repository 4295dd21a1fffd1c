import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

async function pressByRole(role: string, name: Name): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name): Promise<void> {
  return pressByRole('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressByRole('tab', name);
}

/** Presses a chip, or a row of an option sheet. */
export function selectOption(name: Name): Promise<void> {
  return pressByRole('radio', name);
}

export function toggleCheckbox(name: Name): Promise<void> {
  return pressByRole('checkbox', name);
}

export function toggleSwitch(name: Name): Promise<void> {
  return pressByRole('switch', name);
}

export async function pressMenuAction(name: Name): Promise<void> {
  await pressButton('More options');
  await pressButton(name);
}

/** Replaces the field's text. */
export async function fillField(label: Name, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pickDate(fieldName: Name, date: string): Promise<void> {
  await pressButton(fieldName);
  // One event only: the picker unmounts on it, and `userEvent` would then fire more.
  fireEvent.changeText(await screen.findByLabelText('Date picker'), date);
}
