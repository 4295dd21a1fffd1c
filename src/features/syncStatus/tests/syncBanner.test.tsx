import { fireEvent, screen } from '@testing-library/react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { pressButton } from '../../../../dev/testing/interactions';
import {
  buildCompany,
  buildLead,
  buildMember,
  buildSession,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import { queueLead, submitLead } from './queueChanges';

test('the offline banner opens the changes that are waiting', async () => {
  await renderApp({ role: 'sales' });
  await queueLead('Sofia Russo');

  await pressButton(/You're offline/);

  expect(await screen.findByText('New lead: Sofia Russo')).toBeOnTheScreen();
});

describe('a full disk', () => {
  test('is reported on the form, which keeps its text', async () => {
    const { phone, network } = await renderApp({ role: 'sales' });
    phone.isDiskFull = true;

    await submitLead('Sofia Russo');

    expect(await screen.findByText(/^That wasn't saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sofia Russo');
    expect(network.listRequests('POST /leads')).toEqual([]);
  });

  test('is reported in the banner when a pull cannot be stored', async () => {
    const { phone, receiveChanges } = await renderApp({ role: 'sales' });
    phone.isDiskFull = true;

    receiveChanges({ lead: [buildLead()] });

    expect(await screen.findByText(/^Your phone is out of space/)).toBeOnTheScreen();
  });
});

describe('the first load', () => {
  async function createSignedInPhone() {
    const phone = new FakePhone();
    await storeSession(phone, buildSession('sales'));
    return phone;
  }

  test('can be retried after failing without signal', async () => {
    const phone = await createSignedInPhone();
    launchApp(phone);
    await screen.findByText(/^Ridgecap needs a connection once/);
    const retryButton = screen.getByRole('button', { name: 'Try again' });
    stubPulls(phone.network, 'sales', {
      company: [buildCompany()],
      member: [buildMember({ id: CURRENT_MEMBER_ID })],
    });

    fireEvent.press(retryButton);

    expect(await screen.findByRole('tab', { name: 'Leads' })).toBeOnTheScreen();
  });

  test.each([
    ['is on its way', () => new Promise<never>(() => {}), 'Loading your records… 25%'],
    ['fails', () => ({ status: 503 }), /^Loading paused at 25%/],
  ])(
    'after a failure, shows its progress when the next page %s',
    async (_name, getNextPage, expectedText) => {
      const phone = await createSignedInPhone();
      launchApp(phone);
      await screen.findByText(/^Ridgecap needs a connection once/);
      const records = { company: [buildCompany()], member: [buildMember({ id: CURRENT_MEMBER_ID })] };
      const body = { epoch: 'first', role: 'sales', cursor: 1, latestCursor: 4, records, deleted: [] };
      phone.network.stubResponse('GET /sync', ({ query }) =>
        query.get('cursor') === '0' ? { body } : getNextPage(),
      );

      phone.moveToForeground();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('reports a server error as such', async () => {
    const phone = await createSignedInPhone();
    phone.network.stubResponse('GET /sync', { status: 503 });

    launchApp(phone);

    expect(await screen.findByText(/^Ridgecap is having trouble/)).toBeOnTheScreen();
  });
});
