export { messageMutations } from './application/messageMutations';
export { InboxButton } from './components/InboxButton';
export { MessageNotifier } from './components/MessageNotifier';
export { MessagesRow } from './components/MessagesRow';
export { UnreadMessagesPill } from './components/UnreadMessagesPill';
export { useUnreadMessageCount } from './hooks/useThreadSummary';
export { messageScreens } from './routes';
export { default as messageStrings } from './strings.en.json';
