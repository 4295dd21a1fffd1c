import type { Company, Lead, Quote } from '../../../shared/domain/records';
import type { RouteTarget } from '../../../shared/navigation';

export interface SetupStep {
  key: 'details' | 'prices' | 'lead' | 'draft' | 'send';
  isDone: boolean;
  route: RouteTarget;
}

interface SetupRecords {
  company: Company | undefined;
  hasPrices: boolean;
  leads: readonly Lead[];
  quotes: readonly Quote[];
}

/** The quote of a home that was added under way was never sent, so it does not count. */
export function hasSentQuote(quotes: readonly Quote[]): boolean {
  return quotes.some(quote => quote.sentAt !== null && !quote.isBackfilled);
}

/** A step that needs a lead or a draft opens the screen that creates one, until there is one. */
export function listSetupSteps({ company, hasPrices, leads, quotes }: SetupRecords): SetupStep[] {
  const lead = leads.find(({ status }) => status !== 'won');
  const draft = quotes.find(({ status }) => status === 'draft');
  const leadRoute: RouteTarget = { name: 'LeadForm', params: {} };
  const quoteRoute: RouteTarget = lead
    ? { name: 'QuoteEditor', params: { leadId: draft?.leadId ?? lead.id, quoteId: draft?.id } }
    : leadRoute;
  return [
    {
      key: 'details',
      isDone: Boolean(company?.address && (company.phone || company.email)),
      route: { name: 'CompanySettingsSection', params: { sections: ['details'] } },
    },
    { key: 'prices', isDone: hasPrices, route: { name: 'PriceList', params: undefined } },
    { key: 'lead', isDone: lead !== undefined, route: leadRoute },
    { key: 'draft', isDone: draft !== undefined, route: quoteRoute },
    { key: 'send', isDone: hasSentQuote(quotes), route: quoteRoute },
  ];
}
