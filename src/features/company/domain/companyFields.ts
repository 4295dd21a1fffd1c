import type { Schemas } from '../../../shared/api';

export type CompanyFields = Required<Schemas['CompanyFields']>;
export type Currency = Schemas['Currency'];

export const QUOTE_TEXT_NAMES = ['quoteInclusions', 'quoteExclusions', 'quoteTerms'] as const;
