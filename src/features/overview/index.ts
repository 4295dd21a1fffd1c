export { OverviewRow } from './components/OverviewRow';
export { overviewScreens } from './routes';
export { default as overviewStrings } from './strings.en.json';
