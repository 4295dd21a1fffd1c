export { catalogueScreens } from './routes';
export const catalogueMutations = [];
export { default as catalogueStrings } from './strings.en.json';
