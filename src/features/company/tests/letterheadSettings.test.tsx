import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import TEST_VECTORS from '../../../../test-vectors/abns.json';
import { isValidAbn } from '../domain/abn';

async function openSettingsForm(sectionName: RegExp) {
  const app = await renderApp({ role: 'admin' });
  await openTab('More');
  await pressButton(/^Company settings/);
  await pressButton(sectionName);
  return app;
}

test.each(TEST_VECTORS)('the validity of ABN $text is $isValid', ({ text, isValid }) => {
  expect(isValidAbn(text)).toBe(isValid);
});

test('refuses an ABN with a wrong checksum at its field', async () => {
  await openSettingsForm(/^Tax and region/);

  await fillField('ABN or tax number', '51 824 753 557');
  await pressButton('Save');

  expect(await screen.findByText("That isn't a valid ABN. Check its 11 digits.")).toBeOnTheScreen();
});

test('uploads a new logo before saving its path', async () => {
  const { network } = await openSettingsForm(/^Business details/);
  network.stubResponse('POST /files', { body: {} });

  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await pressButton('Save');

  await network.waitForRequestBody('PATCH /company');
  expect(network.listRequests('POST /files')).toHaveLength(1);
});
