export { runningJobScreens } from './routes';
export { default as runningJobStrings } from './strings.en.json';
