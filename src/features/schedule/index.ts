export { shutdownMutations } from './application/shutdownMutations';
export { scheduleScreens } from './routes';
export { default as scheduleStrings } from './strings.en.json';
