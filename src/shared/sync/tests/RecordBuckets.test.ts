import fc from 'fast-check';
import { buildNote } from '../../../../dev/testing/recordBuilders';
import { RecordBuckets, type StoredBucket } from '../RecordBuckets';

/** Writes the unsaved buckets to `storedBuckets`, and reads them all back. */
function restoreBuckets(buckets: RecordBuckets, storedBuckets: StoredBucket[], onParse = () => {}) {
  for (const { number, index, records } of buckets.listUnsavedBuckets()) {
    storedBuckets[number] = { indexJson: JSON.stringify(index), recordsJson: JSON.stringify(records) };
  }
  return new RecordBuckets(storedBuckets, onParse);
}

function createInterleavedNotes(onParse: jest.Mock) {
  const buckets = new RecordBuckets([], () => {});
  for (let index = 0; index < 1000; index++) {
    const jobNumber = 2 * Math.floor(index / 100) + (index % 2);
    buckets.putRecord(buildNote({ id: `note-${index}`, jobId: `job-${jobNumber}` }));
  }
  return restoreBuckets(buckets, [], onParse);
}

test("reading one job's notes parses one bucket", () => {
  const onParse = jest.fn();

  const notes = createInterleavedNotes(onParse).listRecords('job-7');

  expect(notes).toHaveLength(50);
  expect(onParse).toHaveBeenCalledTimes(1);
});

test('reading a missing id parses no bucket', () => {
  const onParse = jest.fn();

  createInterleavedNotes(onParse).getRecord('missing');

  expect(onParse).not.toHaveBeenCalled();
});

test('agrees with a map after any sequence of writes and restarts', () => {
  const write = fc.record({ id: fc.nat(400).map(String), jobId: fc.constantFrom('a', 'b', 'c', null) });
  const sessions = fc.array(fc.array(write, { maxLength: 300, size: 'max' }), { maxLength: 4 });
  const property = fc.property(sessions, writesBySession => {
    const jobIdsById = new Map<string, string | null>();
    const storedBuckets: StoredBucket[] = [];
    let buckets = new RecordBuckets([], () => {});
    for (const writes of writesBySession) {
      for (const { id, jobId } of writes) {
        jobIdsById.set(id, jobId);
        if (jobId) {
          buckets.putRecord(buildNote({ id, jobId }));
        } else {
          buckets.deleteRecord(id);
        }
      }
      buckets = restoreBuckets(buckets, storedBuckets);
    }

    const ids = buckets.listRecords('a').map(record => record.id);
    expect(ids.sort()).toEqual([...jobIdsById.keys()].filter(id => jobIdsById.get(id) === 'a').sort());
  });

  fc.assert(property, { numRuns: 30 });
});
