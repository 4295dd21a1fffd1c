import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import { buildEvent } from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { RecordSet } from '../../../shared/domain/records';

async function openMore(records: RecordSet = {}) {
  const app = await renderApp({ role: 'admin', records });
  await openTab('More');
  return app;
}

describe('More tab', () => {
  test('counts unread updates', async () => {
    await openMore({ event: [buildEvent(), buildEvent()] });

    expect(await screen.findByText('2 new')).toBeOnTheScreen();
  });

  test('counts changes waiting to send', async () => {
    await openMore();

    await pressButton(/^Company settings/);
    await pressButton(/^Job defaults/);
    await fillField('Maintenance period', '180');
    await pressButton('Save');
    await pressButton('Back');

    expect(await screen.findByText('1 waiting to send')).toBeOnTheScreen();
  });

  test('keeps the chosen appearance after a restart', async () => {
    const { phone } = await openMore();
    await pressButton(/^Appearance/);
    await selectOption('Dark');

    restartApp(phone);
    await openTab('More');

    expect(await screen.findByText('Dark')).toBeOnTheScreen();
  });

  test.each([
    ['Dark', 'dark'],
    ['Same as phone', 'unspecified'],
  ])('applies the appearance "%s" to native dialogs', async (optionName, expectedScheme) => {
    const { phone } = await openMore();
    await pressButton(/^Appearance/);
    await selectOption('Light');

    await pressButton(/^Appearance/);
    await selectOption(optionName);

    await waitFor(() => expect(phone.colorScheme).toBe(expectedScheme));
  });

  test('signs out after confirmation', async () => {
    await openMore();

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe("customer's account", () => {
  test('calls the builder', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderApp({ role: 'customer' });
    await pressButton(/^Account/);

    await pressButton('Call');

    expect(openUrl).toHaveBeenCalledWith('tel:+61391234567');
  });

  test('says when the builder has no contact details', async () => {
    await renderApp({ role: 'customer', company: { phone: null, email: null } });

    await pressButton(/^Account/);

    expect(await screen.findByText('No contact details added yet')).toBeOnTheScreen();
  });
});
