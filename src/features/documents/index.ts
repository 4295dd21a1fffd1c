export { documentMutations } from './application/documentMutations';
export { DocumentsCard } from './components/DocumentsCard';
export { PaperworkLink } from './components/PaperworkRow';
export { documentScreens } from './routes';
export { default as documentStrings } from './strings.en.json';
