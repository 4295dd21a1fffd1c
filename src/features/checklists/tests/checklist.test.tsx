import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../../../../dev/testing/interactions';
import {
  buildChecklistItem,
  buildHandover,
  buildJob,
  buildJobStage,
  buildMember,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { ChecklistItem, Role } from '../../../shared/domain/records';

const JOB = buildJob({ address: '14 Wattlebird Rise, Clyde North' });
const STAGE = buildJobStage({ jobId: JOB.id, name: 'Lock-up' });
const HANDOVER = buildHandover({ jobId: JOB.id });
const COLLEAGUE = buildMember({ name: 'Niamh Byrne' });
const ITEM = buildChecklistItem({ text: 'Garage door' });
const ADDED_ITEM = { ...ITEM, addedBy: COLLEAGUE.id };
const NOT_APPLICABLE_ITEM = {
  ...ITEM,
  done: true,
  doneBy: COLLEAGUE.id,
  doneAt: '2020-03-12T12:00:00Z',
  notApplicableReason: 'Carport instead',
};

async function openChecklist(buttonName: RegExp, checklist: ChecklistItem[], role: Role = 'supervisor') {
  const app = await renderApp({
    role,
    records: {
      job: [JOB],
      jobStage: [{ ...STAGE, checklist }],
      handover: [{ ...HANDOVER, checklist }],
      member: [COLLEAGUE],
    },
  });
  await openTab('Jobs');
  await pressButton(/Wattlebird/);
  await pressButton(buttonName);
  return app;
}

async function pressItemAction(name: string) {
  await pressButton('Options for Garage door');
  await pressButton(name);
}

async function markNotApplicable(reason: string) {
  await pressItemAction('Not applicable');
  await fillField('Reason', reason);
  await pressButton('Mark not applicable');
}

async function addItem(text: string) {
  await pressButton('Add item');
  await fillField('Item', text);
  await pressButton('Add');
}

describe.each([
  { parentName: 'stage', buttonName: /^Lock-up/, path: `/stages/${STAGE.id}/checklist` },
  { parentName: 'handover', buttonName: /^Handover$/, path: `/handovers/${HANDOVER.id}/checklist` },
])('$parentName', ({ buttonName, path }) => {
  test('counts an item that is not applicable as done', async () => {
    await openChecklist(buttonName, [ITEM]);

    await markNotApplicable('Carport instead');

    expect(await screen.findByText('Checklist · 1 of 1')).toBeOnTheScreen();
  });

  test('sends the reason', async () => {
    const { network } = await openChecklist(buttonName, [ITEM]);

    await markNotApplicable('Carport instead');

    expect(await network.waitForRequestBody(`PUT ${path}/${ITEM.id}`)).toMatchObject({
      done: true,
      notApplicableReason: 'Carport instead',
    });
  });

  test('adds an item to an empty checklist', async () => {
    const { network } = await openChecklist(buttonName, []);

    await addItem('Pool fence');

    expect(await screen.findByRole('checkbox', { name: 'Pool fence' })).not.toBeChecked();
    expect(await network.waitForRequestBody(`POST ${path}`)).toMatchObject({ text: 'Pool fence' });
  });

  test('removes an added item', async () => {
    await openChecklist(buttonName, [ADDED_ITEM]);

    await pressItemAction('Remove item');
    await pressButton('Remove item');

    await waitFor(() => expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen());
  });
});

test('requires a reason', async () => {
  await openChecklist(/^Lock-up/, [ITEM]);

  await markNotApplicable(' ');

  expect(await screen.findByText("Say why this doesn't apply")).toBeOnTheScreen();
});

test('shows the reason with its author and date', async () => {
  await openChecklist(/^Lock-up/, [NOT_APPLICABLE_ITEM]);

  expect(await screen.findByRole('checkbox')).toHaveTextContent(
    /Not applicable: Carport instead\sNiamh Byrne · 1[23] Mar 2020/,
  );
});

test('restores an item that is not applicable', async () => {
  await openChecklist(/^Lock-up/, [NOT_APPLICABLE_ITEM]);

  await pressItemAction('Put back on the list');

  expect(await screen.findByText('Checklist · 0 of 1')).toBeOnTheScreen();
});

test('marking an item not applicable does not start the stage', async () => {
  await openChecklist(/^Lock-up/, [ITEM]);

  await markNotApplicable('Carport instead');

  await screen.findByText('Checklist · 1 of 1');
  expect(screen.getByText('Not started')).toBeOnTheScreen();
});

test('does not offer to remove an item from the template', async () => {
  await openChecklist(/^Lock-up/, [ITEM]);

  await pressButton('Options for Garage door');

  expect(screen.queryByRole('button', { name: 'Remove item' })).not.toBeOnTheScreen();
});

test('is read-only for sales', async () => {
  await openChecklist(/^Lock-up/, [ITEM], 'sales');

  await screen.findByText('Garage door');
  expect(screen.queryByRole('button', { name: /Add item|Options for/ })).not.toBeOnTheScreen();
});
