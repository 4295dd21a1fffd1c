export { EmailHoldNotice } from './components/EmailHoldNotice';
export { useIsEmailHeld } from './hooks/useIsEmailHeld';
export { default as emailHoldStrings } from './strings.en.json';
