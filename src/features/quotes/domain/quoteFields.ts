import { addDays } from '../../../shared/domain/dates';
import type { Company, HouseTemplate, Quote } from '../../../shared/domain/records';
import type { LineItem } from '../../lineItems';
import { calculateQuoteTotals } from './quoteTotals';

export const NO_DISCOUNT = '0.00';
export const CONDITION_TEXT_NAMES = ['inclusions', 'exclusions', 'terms'] as const;

export type QuoteConditions = Pick<
  Quote,
  'inclusions' | 'exclusions' | 'terms' | 'validUntil' | 'hideLinePrices'
>;

/** The editable part of a quote. */
export interface QuoteFields extends QuoteConditions {
  items: LineItem[];
  discount: string;
}

export function buildBlankQuote(company: Company | undefined, today: string): QuoteFields {
  return {
    items: [],
    discount: NO_DISCOUNT,
    inclusions: company?.quoteInclusions ?? '',
    exclusions: company?.quoteExclusions ?? '',
    terms: company?.quoteTerms ?? '',
    validUntil: company?.quoteValidityDays ? addDays(today, company.quoteValidityDays) : null,
    hideLinePrices: false,
  };
}

/** A template's blank inclusions or exclusions take the company's defaults, which `blankQuote` holds. */
export function copyTemplate(template: HouseTemplate, blankQuote: QuoteFields): Partial<QuoteFields> {
  return {
    items: template.items,
    inclusions: template.inclusions || blankQuote.inclusions,
    exclusions: template.exclusions || blankQuote.exclusions,
  };
}

/** Restarts the company's validity period for a new version, unless that would shorten it. */
export function renewValidity(fields: QuoteFields, { validUntil }: QuoteFields): QuoteFields {
  return fields.validUntil && validUntil && validUntil > fields.validUntil
    ? { ...fields, validUntil }
    : fields;
}

export function toQuoteConditions({
  inclusions,
  exclusions,
  terms,
  validUntil,
  hideLinePrices,
}: QuoteConditions): QuoteConditions {
  return { inclusions, exclusions, terms, validUntil, hideLinePrices };
}

export function toQuoteFields(quote: Quote): QuoteFields {
  const items = (quote.items ?? []).map(({ sort, ...item }) => item);
  return { items, discount: quote.discount, ...toQuoteConditions(quote) };
}

/** Adds the values that the server derives from `QuoteFields`. */
export function toRecordFields(fields: QuoteFields): Pick<Quote, keyof QuoteFields | 'subtotal' | 'total'> {
  return {
    ...fields,
    ...calculateQuoteTotals(fields.items, fields.discount),
    items: fields.items.map((item, sort) => ({ ...item, sort })),
  };
}
