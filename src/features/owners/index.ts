export { JointOwnerNote } from './components/JointOwnerNote';
export { LeadOwnersRow } from './components/LeadOwnersRow';
export { useOwnerNames, useOwners } from './hooks/ownerHooks';
export { ownerScreens } from './routes';
export { default as ownerStrings } from './strings.en.json';
