import { sumMoney } from '../../../shared/domain/money';
import type { Lead, Quote } from '../../../shared/domain/records';

/** What the overview needs of one lead. Each month is `YYYY-MM`, or null if that has not happened. */
export interface Sale {
  id: string;
  lead: Lead;
  /** The total of the newest version that was sent. */
  value: string | null;
  createdMonth: string;
  /** When the first version was sent, so that a revision does not count again in a later month. */
  quotedMonth: string | null;
  wonMonth: string | null;
  lostMonth: string | null;
}

export type SalesFigure =
  'valueQuoted' | 'valueWon' | 'wins' | 'losses' | `status/${Lead['status']}` | `source/${Lead['source']}`;

/** The sales behind each figure. A figure with none is absent. */
export type SalesByFigure = Partial<Record<SalesFigure, Sale[]>>;

export interface MonthlyValue {
  month: string;
  quoted: string;
  won: string;
}

function indexSentQuotes(quotes: readonly Quote[]): Map<string, { first: Quote; newest: Quote }> {
  const quotesByLeadId = new Map<string, { first: Quote; newest: Quote }>();
  for (const quote of quotes) {
    if (quote.sentAt) {
      const { first = quote, newest = quote } = quotesByLeadId.get(quote.leadId) ?? {};
      quotesByLeadId.set(quote.leadId, {
        first: quote.version < first.version ? quote : first,
        newest: quote.version > newest.version ? quote : newest,
      });
    }
  }
  return quotesByLeadId;
}

/** An imported lead has no history, so its status dates from its creation. */
function getStatusTime({ history, status, createdAt }: Lead): string {
  return history.filter(entry => entry.status === status).at(-1)?.occurredAt ?? createdAt;
}

/** Omits homes that were added when already under way, which were not sold in the app. */
export function listSales(
  leads: readonly Lead[],
  quotes: readonly Quote[],
  toMonth: (timestamp: string) => string,
): Sale[] {
  const quotesByLeadId = indexSentQuotes(quotes);
  const salesLeads = leads.filter(lead => !lead.isBackfilled);
  return salesLeads.map(lead => {
    const { first, newest } = quotesByLeadId.get(lead.id) ?? {};
    const paperMonth = newest?.paperSignedOn?.slice(0, 'YYYY-MM'.length);
    return {
      id: lead.id,
      lead,
      value: newest?.total ?? null,
      createdMonth: toMonth(lead.createdAt),
      quotedMonth: first?.sentAt ? toMonth(first.sentAt) : null,
      wonMonth: lead.status === 'won' ? (paperMonth ?? toMonth(getStatusTime(lead))) : null,
      lostMonth: lead.status === 'lost' ? toMonth(getStatusTime(lead)) : null,
    };
  });
}

export function groupSales(sales: readonly Sale[], firstMonth: string): SalesByFigure {
  const salesByFigure: SalesByFigure = {};

  function addSale(figure: SalesFigure, sale: Sale, month: string | null): void {
    if (month !== null && month >= firstMonth) {
      (salesByFigure[figure] ??= []).push(sale);
    }
  }

  for (const sale of sales) {
    addSale('valueQuoted', sale, sale.quotedMonth);
    addSale('valueWon', sale, sale.wonMonth);
    addSale('wins', sale, sale.wonMonth);
    addSale('losses', sale, sale.lostMonth);
    addSale(`status/${sale.lead.status}`, sale, sale.createdMonth);
    addSale(`source/${sale.lead.source}`, sale, sale.createdMonth);
  }
  return salesByFigure;
}

export function sumValues(sales: readonly Sale[] = []): string {
  return sumMoney(sales.flatMap(sale => sale.value ?? []));
}

/** A whole percentage of the leads that were won or lost. Null if there are none. */
export function calculateWinRate({ wins = [], losses = [] }: SalesByFigure): number | null {
  const decidedCount = wins.length + losses.length;
  return decidedCount > 0 ? Math.round((100 * wins.length) / decidedCount) : null;
}

export function listMonthlyValues(sales: readonly Sale[], months: readonly string[]): MonthlyValue[] {
  return months.map(month => ({
    month,
    quoted: sumValues(sales.filter(sale => sale.quotedMonth === month)),
    won: sumValues(sales.filter(sale => sale.wonMonth === month)),
  }));
}
