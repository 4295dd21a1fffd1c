export { documentMutations } from './application/documentMutations';
export { DocumentsRow } from './components/DocumentsRow';
export { PaperworkLink } from './components/PaperworkRow';
export { documentScreens } from './routes';
export { default as documentStrings } from './strings.en.json';
