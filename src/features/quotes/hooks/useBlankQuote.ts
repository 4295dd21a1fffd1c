import { useMemo } from 'react';
import { useCompany, useRecord, useToday } from '../../../shared/sync';
import { buildBlankQuote, type QuoteFields } from '../domain/quoteFields';

/** A quote with no items, and the company's default conditions. */
export function useBlankQuote(): QuoteFields {
  const company = useRecord('company', useCompany().id);
  const today = useToday();
  return useMemo(() => buildBlankQuote(company, today), [company, today]);
}
