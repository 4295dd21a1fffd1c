export { delayMutations } from './application/delayMutations';
export { DelayRow, SharedDelays } from './components/DelayRow';
export { delayScreens } from './routes';
export { default as delayStrings } from './strings.en.json';
