import { screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildNote, buildQuote, CURRENT_MEMBER_ID } from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { RecordSet } from '../../../shared/domain/records';

const CACHE_DIRECTORY = `${CURRENT_MEMBER_ID}/cache`;

function buildHome(address: string, photoId: string) {
  const quote = { ...buildQuote({ status: 'accepted' }), items: [] };
  const job = buildJob({ address, quoteId: quote.id });
  const note = buildNote({ jobId: job.id, photoPaths: [`/files/${photoId}`] });
  const fileNames = [`${photoId}-full.jpg`, `${quote.id}-fingerprint.pdf`];
  return { quote, job, note, cacheNames: fileNames.map(name => `${CACHE_DIRECTORY}/${name}`) };
}

const REMOVED_HOME = buildHome('1 Removed Street', '00000000-0000-4000-8000-0000000000a1');
const KEPT_HOME = buildHome('2 Kept Street', '00000000-0000-4000-8000-0000000000b2');

function toRecords(homes: ReturnType<typeof buildHome>[]): RecordSet {
  return {
    portalQuote: homes.map(home => home.quote),
    portalJob: homes.map(home => home.job),
    portalNote: homes.map(home => home.note),
  };
}

async function removeOwnerFromHome() {
  const app = await renderApp({ role: 'customer', records: toRecords([REMOVED_HOME, KEPT_HOME]) });
  await screen.findAllByText(/1 Removed Street/);
  for (const name of [...REMOVED_HOME.cacheNames, ...KEPT_HOME.cacheNames]) {
    await app.phone.services.fileStore.writeBase64(name, 'AA==');
  }
  app.receiveChanges(toRecords([KEPT_HOME]));
  await waitFor(() => expect(screen.queryAllByText(/1 Removed Street/)).toHaveLength(0));
  return app;
}

test("deletes the removed home's photos and PDFs, and keeps the other home's", async () => {
  const { phone } = await removeOwnerFromHome();

  await waitFor(async () => {
    const files = await phone.services.fileStore.listFiles(CACHE_DIRECTORY);
    expect(files.map(file => file.name)).toEqual(KEPT_HOME.cacheNames);
  });
});

test('stores only the other home', async () => {
  const { phone, network } = await removeOwnerFromHome();
  network.setConnected(false);

  restartApp(phone);

  expect(await screen.findByText('2 Kept Street')).toBeOnTheScreen();
  expect(screen.queryByText(/1 Removed Street/)).toBeNull();
});
