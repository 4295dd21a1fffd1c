export { accountMutations } from './application/accountMutations';
export { AccountSection } from './components/AccountSection';
export { accountScreens, deletionScreens } from './routes';
export { default as accountStrings } from './strings.en.json';
