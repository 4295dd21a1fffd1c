export { FirstPullGate } from './components/FirstPullGate';
export { SyncStatusFrame } from './components/SyncStatusFrame';
export { useSignOut } from './hooks/useSignOut';
export { syncStatusScreens } from './routes';
export { default as syncStatusStrings } from './strings.en.json';
