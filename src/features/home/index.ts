export { HomeScreen } from './screens/HomeScreen';
export { default as homeStrings } from './strings.en.json';
