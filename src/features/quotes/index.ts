export { quoteScreens } from './routes';
export const quoteMutations = [];
export { default as quoteStrings } from './strings.en.json';
export const QuotesScreen = (): null => null;
export const CustomerQuotesScreen = (): null => null;
export const LeadQuotesSection = (_props: { leadId: string }): null => null;
export const LeadQuoteButton = (_props: { leadId: string }): null => null;
export { calculateQuoteTotals } from './domain/quoteTotals';
