export { JobCover } from './components/JobCover';
export { JobStatusPill } from './components/JobStatusPill';
export { jobScreens } from './routes';
export const jobMutations = [];
export { default as jobStrings } from './strings.en.json';
export const JobsScreen = (): null => null;
export const ProgressScreen = (): null => null;
