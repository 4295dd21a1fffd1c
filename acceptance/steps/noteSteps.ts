import { screen } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { fillField, pressButton } from '../../dev/testing/interactions';
import { getRecordBy } from '../support/getRecordBy';
import { world } from '../support/World';

async function startNote(text: string): Promise<void> {
  await pressButton('Add note');
  await fillField('Note', text);
}

export const noteSteps: StepDefinitions = ({ given, when, then }) => {
  given('the phone denies location permission', () => {
    world.phone.grantedPermissions.location = false;
  });

  when(/^they add the note "([^"]+)"$/, async (text: string) => {
    await startNote(text);
    await pressButton('Save');
  });

  when(/^they add the note "([^"]+)" with a photo$/, async (text: string) => {
    await startNote(text);
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await pressButton('Save');
  });

  then(/^they see the note "([^"]+)" with no location$/, async (text: string) => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByText(/Location saved/)).not.toBeOnTheScreen();
  });

  then('the server has no notes', async () => {
    expect((await world.fetchRecords()).note).toEqual([]);
  });

  then(/^the server has only the note "([^"]+)", with its photo$/, async (text: string) => {
    await world.waitForServer(({ note }) =>
      expect(note).toMatchObject([{ text, photoPaths: [expect.any(String)] }]),
    );
    const { photoPaths } = getRecordBy((await world.fetchRecords()).note, 'text', text);
    const download = await world.company.admin.api.fetchResponse({
      method: 'get',
      url: String(photoPaths[0]),
    });
    expect(download.status).toBe(200);
  });

  then(/^the server has only the note "([^"]+)", with the phone's coordinates$/, (text: string) =>
    world.waitForServer(({ note }) => expect(note).toMatchObject([{ text, lat: -38.1, lng: 145.34 }])),
  );

  then(/^the server has only the note "([^"]+)", without coordinates$/, (text: string) =>
    world.waitForServer(({ note }) => expect(note).toMatchObject([{ text, lat: null, lng: null }])),
  );
};
