import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import {
  buildColourCategory,
  buildColourOption,
  buildJob,
  buildJobStage,
  buildSelection,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Selection } from '../../../shared/domain/records';

const JOB = buildJob({ contractDate: '2020-01-01' });
const ROOF = buildColourCategory({ name: 'Roof', order: 0 });
const BRICKS = buildColourCategory({ name: 'Bricks', order: 1 });
const CHARCOAL = buildColourOption({ categoryId: ROOF.id, name: 'Charcoal' });
const HARBOUR = buildColourOption({ categoryId: ROOF.id, name: 'Harbour', upgradePrice: '850.00' });
const CHALK = buildColourOption({ categoryId: BRICKS.id, name: 'Chalk', upgradePrice: '2400.50' });
const MOCHA = buildColourOption({ categoryId: BRICKS.id, name: 'Mocha', active: false });
const CATALOGUE = { colourCategory: [ROOF, BRICKS], colourOption: [CHARCOAL, HARBOUR, CHALK, MOCHA] };

const EMPTY_ROOF = buildSelection({ jobId: JOB.id, categoryId: ROOF.id });
const EMPTY_BRICKS = buildSelection({ jobId: JOB.id, categoryId: BRICKS.id });
const CHOSEN_ROOF = { ...EMPTY_ROOF, optionId: HARBOUR.id };
const CHOSEN_BRICKS = { ...EMPTY_BRICKS, optionId: CHALK.id };
const LOCKED_ROOF: Selection = {
  ...CHOSEN_ROOF,
  status: 'locked',
  lockedOption: { name: 'Harbour', hex: '#33485C', imagePath: null, upgradePrice: '700.00' },
};
const UNLOCKED_BRICKS = { ...CHOSEN_BRICKS, unlockReason: 'Chalk is out of stock' };

async function openColours(selections: Selection[]) {
  const app = await renderApp({
    role: 'customer',
    records: { ...CATALOGUE, portalJob: [JOB], selection: selections },
  });
  await openTab('Colours');
  return app;
}

async function openJobSelections(selections: Selection[]) {
  const records = {
    ...CATALOGUE,
    job: [JOB],
    jobStage: [buildJobStage({ jobId: JOB.id })],
    selection: selections,
  };
  const app = await renderApp({ role: 'supervisor', records });
  await openTab('Jobs');
  await pressButton(/1 Test Street/);
  await pressButton('Colours');
  return app;
}

async function submitColours() {
  await pressButton('Submit');
  await pressButton('Submit and lock');
}

describe('locked colours', () => {
  test('lead to the messages', async () => {
    await openColours([LOCKED_ROOF]);

    await pressButton('Message your builder');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('do not suggest a change after handover', async () => {
    const { receiveChanges } = await openColours([LOCKED_ROOF]);

    receiveChanges({ portalJob: [{ ...JOB, handoverDate: '2020-09-01' }] });

    expect(await screen.findByText('Keep them handy for touch-ups and repairs.')).toBeOnTheScreen();
  });
});

describe('choosing', () => {
  test('adds each choice to the running total', async () => {
    await openColours([EMPTY_ROOF, EMPTY_BRICKS]);

    await selectOption('Harbour, +$850');
    await pressButton('Next');
    await selectOption('Chalk, +$2,400.50');

    expect(await screen.findByText('$3,250.50')).toBeOnTheScreen();
  });

  test('chains the expected values of choices made within one render', async () => {
    const { network } = await openColours([EMPTY_ROOF]);
    const route = `PATCH /selections/${EMPTY_ROOF.id}`;
    network.stubResponse(route, { body: {} });

    fireEvent.press(screen.getByRole('radio', { name: /Harbour/ }));
    fireEvent.press(screen.getByRole('radio', { name: /Charcoal/ }));

    await waitFor(() =>
      expect(network.listRequests(route).map(request => request.body)).toEqual([
        { optionId: HARBOUR.id, expectedValues: { optionId: null } },
        { optionId: CHARCOAL.id, expectedValues: { optionId: HARBOUR.id } },
      ]),
    );
  });

  test('asks before replacing an inactive option', async () => {
    await openColours([{ ...EMPTY_BRICKS, optionId: MOCHA.id }]);
    await selectOption('Bricks');

    await selectOption(/Chalk/);

    expect(await screen.findByText('Change from Mocha?')).toBeOnTheScreen();
  });

  test('marks open selections as overdue after the deadline', async () => {
    await openColours([EMPTY_ROOF]);

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test('shows no deadline for a selection that was unlocked after it', async () => {
    await openColours([LOCKED_ROOF, UNLOCKED_BRICKS]);

    expect(screen.queryByText(/Overdue|due 31 Jan/)).not.toBeOnTheScreen();
  });

  test('shows an empty state for a job with no categories', async () => {
    await openColours([]);

    expect(screen.getByText('No colours to choose yet')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  test('is blocked with the name of the unchosen category', async () => {
    await openColours([CHOSEN_ROOF, EMPTY_BRICKS]);
    await pressButton('Review your choices');

    await pressButton('Submit');

    expect(await screen.findByText('Before you submit, choose: Bricks')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Choice needed/ })).toHaveTextContent(/Bricks/);
  });

  test('sends the displayed total', async () => {
    const { network } = await openColours([CHOSEN_ROOF, CHOSEN_BRICKS]);

    await submitColours();

    expect(await network.waitForRequestBody('POST /selections/submit')).toEqual({
      jobId: JOB.id,
      expectedTotal: '3250.50',
      expectedOptionIds: [CHOSEN_ROOF.optionId, CHOSEN_BRICKS.optionId],
    });
  });

  test('shows a queued submission as submitted', async () => {
    await openColours([CHOSEN_ROOF]);

    await submitColours();

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  });

  test('is not sent after a queued choice is refused', async () => {
    const { network } = await openColours([EMPTY_ROOF]);
    await selectOption(/Charcoal/);
    await pressButton('Next');
    await submitColours();

    network.stubRefusal(`PATCH /selections/${EMPTY_ROOF.id}`, 422, 'option_inactive');
    network.setConnected(true);

    await screen.findByText('That colour is no longer offered. Please choose another.');
    expect(network.listRequests('POST /selections/submit')).toEqual([]);
  });

  test('replaces a refused submission', async () => {
    const { network } = await openColours([CHOSEN_ROOF]);
    network.stubRefusal('POST /selections/submit', 422, 'upgrade_total_changed');
    await submitColours();
    await screen.findByText(/1 change was not sent/);
    network.stubResponse('POST /selections/submit', { body: {} });

    await submitColours();

    await waitFor(() => expect(screen.queryByText(/not sent/)).not.toBeOnTheScreen());
  });
});

describe('after locking', () => {
  test('shows the snapshot price instead of the catalogue price', async () => {
    await openColours([LOCKED_ROOF]);

    expect(screen.getByText('$700.00')).toBeOnTheScreen();
  });

  test("opens an unlocked category with the builder's reason", async () => {
    await openColours([LOCKED_ROOF, UNLOCKED_BRICKS]);

    expect(screen.getByText('Chalk is out of stock')).toBeOnTheScreen();
  });

  test('offers no other option in a category that is still locked', async () => {
    await openColours([LOCKED_ROOF, UNLOCKED_BRICKS]);

    await selectOption('Roof');

    expect(screen.getByRole('radio', { name: 'Harbour, +$700' })).toBeDisabled();
    expect(screen.queryByText('Charcoal')).not.toBeOnTheScreen();
  });
});

describe('staff view', () => {
  test('totals locked and open choices', async () => {
    await openJobSelections([LOCKED_ROOF, UNLOCKED_BRICKS]);

    expect(await screen.findByText('$3,100.50')).toBeOnTheScreen();
  });

  test('requires a reason to unlock', async () => {
    await openJobSelections([LOCKED_ROOF]);
    await pressButton(/Roof/);

    await pressButton('Unlock');

    expect(await screen.findByText("Tell the customer why it's being unlocked")).toBeOnTheScreen();
  });

  test('unlocks a selection without signal', async () => {
    await openJobSelections([LOCKED_ROOF]);
    await pressButton(/Roof/);

    await fillField('Reason', 'Out of stock');
    await pressButton('Unlock');

    expect(await screen.findByText('Unlocked: Out of stock')).toBeOnTheScreen();
  });
});
