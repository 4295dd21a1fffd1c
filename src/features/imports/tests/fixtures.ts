import type { ImportReport } from '../domain/importReport';

export const LEADS_REPORT: ImportReport = {
  sheetNames: ['January', 'February'],
  sheetIndex: 0,
  headerRowNumber: 1,
  shouldAddTax: false,
  fields: [
    { name: 'name', isRepeatable: false },
    { name: 'phone', isRepeatable: true },
    { name: 'notes', isRepeatable: true },
  ],
  columns: [
    { header: 'Client', sample: 'Mei Lin', field: 'name' },
    { header: 'Mobile', sample: '0412 345 678', field: 'phone' },
    { header: 'Budget', sample: '420000', field: null },
  ],
  missingFields: [],
  ambiguousPriceColumnIndex: null,
  uncertainWords: [],
  totals: null,
  rows: [
    { number: 2, outcome: 'created', text: 'Mei Lin', values: { name: 'Mei Lin' }, messages: [] },
    {
      number: 3,
      outcome: 'failed',
      text: 'Ben Kowalski',
      values: {},
      messages: [{ reason: 'invalid_phone', field: 'phone', value: '0412 345' }],
    },
  ],
};
