export { leadMutations } from './application/leadMutations';
export { LeadStatusPill } from './components/LeadStatusPill';
export { LEAD_SOURCES } from './domain/leadSchema';
export { LEAD_STATUSES } from './domain/leadStatus';
export { leadScreens } from './routes';
export { LeadsScreen } from './screens/LeadsScreen';
export { default as leadStrings } from './strings.en.json';
