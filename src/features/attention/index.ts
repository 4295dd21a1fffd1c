export { AttentionSummary } from './components/AttentionSummary';
export { attentionScreens } from './routes';
export { default as attentionStrings } from './strings.en.json';
