export { quoteMutations } from './application/quoteMutations';
export { LeadQuoteButton } from './components/LeadQuoteButton';
export { LeadQuotesSection } from './components/LeadQuotesSection';
export { type PortalAccess, usePortalAccess } from './hooks/usePortalAccess';
export { useRecipient } from './hooks/useRecipient';
export { quoteScreens } from './routes';
export { CustomerQuotesScreen } from './screens/CustomerQuotesScreen';
export { QuotesScreen } from './screens/QuotesScreen';
export { default as quoteStrings } from './strings.en.json';
