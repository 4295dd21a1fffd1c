export { SetupChecklistCard } from './components/SetupChecklistCard';
export { SetupChecklistLink } from './components/SetupChecklistLink';
export { default as setupChecklistStrings } from './strings.en.json';
