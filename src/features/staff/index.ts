export { staffScreens } from './routes';
export { default as staffStrings } from './strings.en.json';
