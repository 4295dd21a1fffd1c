export { default as homeStrings } from './strings.en.json';
export const HomeScreen = (): null => null;
