export { moreScreens } from './routes';
export { default as moreStrings } from './strings.en.json';
export const MoreScreen = (): null => null;
