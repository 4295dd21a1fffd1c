export { updateMutations } from './application/updateMutations';
export { EventRow } from './components/EventRow';
export { UnreadBadge } from './components/UnreadBadge';
export { UpdatesButton } from './components/UpdatesButton';
export { useUnreadUpdateCount, useUpdates } from './hooks/useUpdates';
export { updateScreens } from './routes';
export { default as updateStrings } from './strings.en.json';
