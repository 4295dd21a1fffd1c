export { jobMutations } from './application/jobMutations';
export { JobCover } from './components/JobCover';
export { JobStatusPill } from './components/JobStatusPill';
export { useClosedJobRecords } from './hooks/useClosedJobRecords';
export { jobScreens } from './routes';
export { JobsScreen } from './screens/JobsScreen';
export { ProgressScreen } from './screens/ProgressScreen';
export { default as jobStrings } from './strings.en.json';
