export { authScreens } from './routes';
export { default as authStrings } from './strings.en.json';
