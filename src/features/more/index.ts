export { moreScreens } from './routes';
export { MoreScreen } from './screens/MoreScreen';
export { default as moreStrings } from './strings.en.json';
