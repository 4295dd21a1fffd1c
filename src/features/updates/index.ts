export { updateScreens } from './routes';
export const updateMutations = [];
export { default as updateStrings } from './strings.en.json';
