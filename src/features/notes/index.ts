export { noteScreens } from './routes';
export const noteMutations = [];
export { default as noteStrings } from './strings.en.json';
