export { messageMutations } from './application/messageMutations';
export { InboxButton } from './components/InboxButton';
export { MessageNotifier } from './components/MessageNotifier';
export { MessagesCard } from './components/MessagesCard';
export { UnreadMessagesPill } from './components/UnreadMessagesPill';
export { useUnreadMessageCount } from './hooks/useThreadSummary';
export { messageScreens } from './routes';
export { default as messageStrings } from './strings.en.json';
