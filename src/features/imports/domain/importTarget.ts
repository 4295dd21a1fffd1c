/** What a spreadsheet is imported as. */
export type ImportTarget =
  { kind: 'leads' | 'priceList' | 'colourOptions' } | { kind: 'quoteLines'; quoteId: string };
