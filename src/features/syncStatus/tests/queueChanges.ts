import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../dev/testing/interactions';

export async function submitLead(name: string) {
  await pressButton('Add your first lead');
  await fillField('Name', name);
  await fillField('Phone', '0412 345 678');
  await pressButton('Save');
}

/** Leaves one change in the queue, provided that POST /leads has no stub. */
export async function queueLead(name: string) {
  await submitLead(name);
  await screen.findByLabelText('1 change waiting to send');
}
