export { handoverScreens } from './routes';
export const handoverMutations = [];
export { default as handoverStrings } from './strings.en.json';
