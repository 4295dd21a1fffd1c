import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../../../../dev/testing/interactions';
import {
  buildColourCategory,
  buildColourOption,
  buildDocument,
  buildDocumentRevision,
  buildJob,
  buildSelection,
} from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { RecordSet } from '../../../shared/domain/records';

const JOB = buildJob({ address: '14 Wattlebird Rise, Clyde North' });
const DOCUMENT = buildDocument({ jobId: JOB.id, title: 'Floor plan' });
const OLD_REVISION = buildDocumentRevision({ jobId: JOB.id, documentId: DOCUMENT.id, number: 1 });
const REVISION = buildDocumentRevision({ jobId: JOB.id, documentId: DOCUMENT.id, number: 2 });
const PLAN_RECORDS = { document: [DOCUMENT], documentRevision: [REVISION, OLD_REVISION] };

async function navigateToDocuments() {
  await openTab('Jobs');
  await pressButton(/Wattlebird/);
  await pressButton('Documents');
}

async function openDocuments(records: RecordSet = PLAN_RECORDS) {
  const app = await renderApp({ role: 'supervisor', records: { job: [JOB], ...records } });
  await navigateToDocuments();
  return app;
}

async function saveChosenFile() {
  await pressButton('Choose a file');
  await screen.findByText('Building_permit.pdf');
  await pressButton('Save');
}

test('a new document is private, with a title and category from its file name', async () => {
  const { phone, network } = await openDocuments({});
  network.stubResponse('POST /document-files', { status: 201, body: {} });
  phone.documentPicker.setDocument('Building_permit.pdf', '%PDF-');

  await pressButton('Add document');
  await saveChosenFile();

  expect(await network.waitForRequestBody('POST /documents')).toMatchObject({
    title: 'Building permit',
    category: 'permits',
    sharedWithCustomer: false,
  });
});

test('promises no notice to a customer who is not invited yet', async () => {
  await openDocuments({ job: [{ ...JOB, isEmailHeld: true }] });

  await pressButton('Add document');

  expect(await screen.findByText(/The customer isn't invited yet/)).toBeOnTheScreen();
});

test('a document added without signal opens after a restart', async () => {
  const { phone } = await openDocuments({});
  phone.documentPicker.setDocument('Building_permit.pdf', '%PDF-');
  await pressButton('Add document');
  await saveChosenFile();
  await screen.findByText('Document added');

  restartApp(phone);
  await navigateToDocuments();
  await pressButton(/^Building permit/);

  expect(await screen.findByRole('document')).toBeOnTheScreen();
});

test('a file over 50 MB is refused when it is chosen', async () => {
  const { phone } = await openDocuments({});
  phone.documentPicker.setDocument('Plans.pdf', '%PDF-', 50 * 1024 * 1024 + 1);

  await pressButton('Add document');
  await pressButton('Choose a file');

  expect(await screen.findByText(/That file is over 50 MB/)).toBeOnTheScreen();
});

test('a document opens at its newest revision', async () => {
  const { network } = await openDocuments();
  network.stubResponse(`GET /document-revisions/${REVISION.id}/file`, { body: '%PDF-' });

  await pressButton(/^Floor plan/);

  expect(await screen.findByRole('document', { name: new RegExp(REVISION.id) })).toBeOnTheScreen();
});

test('an older revision warns that it is superseded', async () => {
  await openDocuments();

  await pressButton('Options for Floor plan');
  await pressButton('Revisions');
  await pressButton(/^Revision 1/);

  expect(await screen.findByText("Don't build from this revision.")).toBeOnTheScreen();
});

test('a rename sends the previous title as its expected value', async () => {
  const { network } = await openDocuments();

  await pressButton('Options for Floor plan');
  await pressButton('Rename or move');
  await fillField('Title', 'Ground floor');
  await pressButton('Save');

  expect(await network.waitForRequestBody(`PATCH /documents/${DOCUMENT.id}`)).toEqual({
    title: 'Ground floor',
    expectedValues: { title: 'Floor plan' },
  });
});

test('a revision of a document deleted meanwhile can be saved as a new document', async () => {
  const { phone, network, receiveChanges } = await openDocuments();
  network.stubResponse('POST /document-files', { status: 201, body: {} });
  network.stubRefusal('POST /document-revisions', 404, 'not_found');
  phone.documentPicker.setDocument('Building_permit.pdf', '%PDF-');
  await pressButton('Options for Floor plan');
  await pressButton('Add new revision');
  await saveChosenFile();
  await network.waitForRequestBody('POST /document-revisions');
  receiveChanges({}, [{ recordType: 'document', recordId: DOCUMENT.id }]);
  await waitFor(() => expect(screen.queryByText('Floor plan')).toBeNull());

  await pressButton(/not sent|wasn't sent|couldn't be sent/i);
  await pressButton('Try again');
  await pressButton('Save');

  expect(await network.waitForRequestBody('POST /documents')).toMatchObject({ title: 'Floor plan' });
});

test('the colour schedule says when choices are not final', async () => {
  const category = buildColourCategory();
  const option = buildColourOption({ categoryId: category.id });
  const selection = buildSelection({
    jobId: JOB.id,
    categoryId: category.id,
    optionId: option.id,
    status: 'open',
  });

  await openDocuments({ colourCategory: [category], colourOption: [option], selection: [selection] });

  expect(await screen.findByText('Choices are not final yet')).toBeOnTheScreen();
});

test('a customer reaches documents from Home, with nothing to edit', async () => {
  await renderApp({ role: 'customer', records: { portalJob: [JOB], ...PLAN_RECORDS } });

  await pressButton(/^Documents/);

  await screen.findByText('Floor plan');
  expect(screen.queryByRole('button', { name: /Add document|Options for/ })).toBeNull();
});
