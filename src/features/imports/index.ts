export { importScreens } from './routes';
export { default as importStrings } from './strings.en.json';
