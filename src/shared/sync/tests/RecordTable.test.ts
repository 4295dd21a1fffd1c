import fc from 'fast-check';
import { RecordTable } from '../RecordTable';

const writes = fc.array(
  fc.record({ id: fc.constantFrom('a', 'b', 'c'), group: fc.constantFrom(1, 2, undefined) }),
);

test('an index agrees with a scan after any sequence of writes', () => {
  fc.assert(
    fc.property(writes, sequence => {
      const table = new RecordTable<{ id: string; group: number }>();
      for (const { id, group } of sequence) {
        table.setRecord(id, group && { id, group });

        expect(new Set(table.listRecordsBy('group', 1))).toEqual(
          new Set(table.listRecords().filter(row => row.group === 1)),
        );
      }
    }),
  );
});

test('a group keeps its list reference while another group changes', () => {
  const table = new RecordTable<{ id: string; group: number }>();
  table.setRecord('a', { id: 'a', group: 1 });
  const list = table.listRecordsBy('group', 1);

  table.setRecord('b', { id: 'b', group: 2 });

  expect(table.listRecordsBy('group', 1)).toBe(list);
});
