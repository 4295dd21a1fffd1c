import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import { buildNote } from '../../../../dev/testing/recordBuilders';
import { MutationQueue, type NewQueueEntry } from '../MutationQueue';
import { RecordStore } from '../RecordStore';

function killAfterNextWrite(beforeWrite: jest.Mock) {
  beforeWrite.mockReturnValueOnce(undefined).mockImplementation(() => {
    throw new Error('the process was killed');
  });
}

function buildEntry(id: string): NewQueueEntry {
  return {
    id,
    type: 'lead.delete',
    payload: { id: 'lead' },
    request: { method: 'delete', url: '/leads/lead' },
    targetId: 'lead',
    dependencyIds: [],
    isCreate: false,
    filePaths: [],
    description: { title: 'Delete lead' },
    createdAt: '2026-11-02T00:00:00.000Z',
  };
}

test('a kill cannot leave both a refused entry and its replacement', async () => {
  const beforeWrite = jest.fn();
  const queue = new MutationQueue(new MemoryStorage(beforeWrite));
  await queue.addEntry(buildEntry('refused'));
  await queue.rejectEntry('refused', { code: 'conflict', message: '' });
  killAfterNextWrite(beforeWrite);

  await queue.addEntry(buildEntry('replacement'), 'refused');

  await queue.loadEntries();
  expect(queue.entries.getValue().map(entry => entry.id)).toEqual(['replacement']);
});

test('a kill cannot leave records without their ETag', async () => {
  const beforeWrite = jest.fn();
  const storage = new MemoryStorage(beforeWrite);
  const listener = { onParse: () => {}, onChange: () => {} };
  killAfterNextWrite(beforeWrite);

  await new RecordStore(storage, 'member', listener).applyChanges({
    records: { portalNote: [buildNote()] },
    checkpoint: { kind: 'portal', etag: '"2"' },
  });

  const restartedStore = new RecordStore(storage, 'member', listener);
  await restartedStore.readInitialTypes();
  expect(restartedStore.listKeys()).toHaveLength(1);
  expect(restartedStore.checkpoint.getValue()).toEqual({ kind: 'portal', etag: '"2"' });
});
