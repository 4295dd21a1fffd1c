import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../../../../dev/testing/interactions';
import {
  buildJob,
  buildJobStage,
  buildStageTemplate,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { RecordSet, Role } from '../../../shared/domain/records';

const BASE = buildStageTemplate({ name: 'Base', order: 0, checklist: ['Formwork set', 'Slab poured'] });
const FRAME = buildStageTemplate({ name: 'Frame', order: 1, checklist: [] });
const UPDATE_ROUTE = `PATCH /stage-templates/${BASE.id}`;

async function navigateToTemplates() {
  await openTab('More');
  await pressButton(/Stage template/);
}

async function openTemplates(records: RecordSet = {}, role: Role = 'admin') {
  const app = await renderApp({ role, records: { stageTemplate: [BASE, FRAME], ...records } });
  await navigateToTemplates();
  return app;
}

async function pressTemplateAction(actionName: string) {
  await pressButton(/Base/);
  await pressButton(actionName);
}

describe('list', () => {
  test('reorders stages without signal', async () => {
    await openTemplates();
    await pressButton('Reorder');

    await pressButton('Move Base down');
    await pressButton('Save');

    await screen.findByText('Stages · 2');
    await waitFor(() => expect(screen.getAllByText(/^(Base|Frame)$/)[0]).toHaveTextContent('Frame'));
  });

  test('deletes an unused stage after confirmation', async () => {
    await openTemplates();

    await pressTemplateAction('Delete stage');
    await pressButton('Delete');

    expect(await screen.findByText('Stages · 1')).toBeOnTheScreen();
  });

  test('archives a stage that an active job uses instead of deleting it', async () => {
    const job = buildJob();
    await openTemplates({ job: [job], jobStage: [buildJobStage({ jobId: job.id, templateId: BASE.id })] });

    await pressTemplateAction('Delete stage');
    await screen.findByText(/An active job uses this stage/);
    await pressButton('Archive stage');

    expect(await screen.findByText('Archived · 1')).toBeOnTheScreen();
  });

  test('restores an archived stage', async () => {
    await openTemplates({ stageTemplate: [{ ...BASE, archived: true }] });

    await pressTemplateAction('Restore stage');

    expect(await screen.findByText('Stages · 1')).toBeOnTheScreen();
  });

  test('is read-only for a supervisor', async () => {
    await openTemplates({}, 'supervisor');

    await screen.findByText('Slab poured');
    expect(screen.queryByRole('button', { name: /Add stage|Reorder|Base/ })).not.toBeOnTheScreen();
  });
});

describe('form', () => {
  test('saves typed checklist items and omits blank rows', async () => {
    const { network } = await openTemplates();
    await pressButton('Add stage');

    await fillField('Name', 'Lock-up');
    await pressButton('Add item');
    await fillField('Checklist 2', ' Roof sheeted ');
    await pressButton('Save');

    expect(await network.waitForRequestBody('POST /stage-templates')).toMatchObject({
      checklist: ['Roof sheeted'],
    });
  });

  test.each([
    ['Move Slab poured up', ['Slab poured', 'Formwork set']],
    ['Remove Slab poured', ['Formwork set']],
  ])('sends the checklist after "%s"', async (buttonName, expectedChecklist) => {
    const { network } = await openTemplates();
    await pressTemplateAction('Edit stage');

    await pressButton('More options, Slab poured');
    await pressButton(buttonName);
    await pressButton('Save');

    expect(await network.waitForRequestBody(UPDATE_ROUTE)).toEqual({
      checklist: expectedChecklist,
      expectedValues: { checklist: ['Formwork set', 'Slab poured'] },
    });
  });

  test('rejects a checklist item over the length limit', async () => {
    await openTemplates();
    await pressTemplateAction('Edit stage');

    await fillField('Checklist 2', 'x'.repeat(201));
    await pressButton('Save');

    expect(await screen.findByText('Keep this to 200 characters or fewer')).toBeOnTheScreen();
  });

  test('restores a typed checklist after a restart', async () => {
    const { phone } = await openTemplates();
    await pressButton('Add stage');
    await fillField('Checklist 1', 'Roof sheeted');

    restartApp(phone);
    await navigateToTemplates();
    await pressButton('Add stage');

    expect(await screen.findByLabelText('Checklist 1')).toHaveDisplayValue('Roof sheeted');
  });

  test('reopens with the typed checklist after a conflict', async () => {
    const { network } = await openTemplates();
    network.stubRefusal(UPDATE_ROUTE, 409, 'conflict');
    await pressTemplateAction('Edit stage');
    await fillField('Checklist 2', 'Slab cured');
    await pressButton('Save');

    await pressButton(/1 change was not sent/);
    await pressButton('Try again');

    expect(await screen.findByLabelText('Checklist 2')).toHaveDisplayValue('Slab cured');
  });

  test('moves the edit to "Not sent" if the stage was deleted elsewhere', async () => {
    const { network, phone, receiveChanges } = await openTemplates();
    network.stubRefusal(UPDATE_ROUTE, 404, 'not_found');
    await pressTemplateAction('Edit stage');
    await fillField('Checklist 2', 'Slab cured');

    receiveChanges({}, [{ recordType: 'stageTemplate', recordId: BASE.id }]);
    const replicaRows = phone.storages.get(`replica-${CURRENT_MEMBER_ID}`)!.rows;
    await waitFor(() => expect([...replicaRows.values()].join()).not.toContain(BASE.id));
    await pressButton('Save');
    await pressButton(/1 change was not sent/);

    expect(await screen.findByText(/Slab cured/)).toBeOnTheScreen();
  });
});
