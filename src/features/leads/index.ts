export { leadMutations } from './application/leadMutations';
export { leadScreens } from './routes';
export { LeadsScreen } from './screens/LeadsScreen';
export { default as leadStrings } from './strings.en.json';
