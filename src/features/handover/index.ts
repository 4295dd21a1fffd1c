export { handoverMutations } from './application/handoverMutations';
export { handoverScreens } from './routes';
export { default as handoverStrings } from './strings.en.json';
