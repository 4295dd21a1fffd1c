export { ErrorBoundary } from './components/ErrorBoundary';
export { useCrashReportMemberId } from './hooks/useCrashReportMemberId';
export { CrashScreen } from './screens/CrashScreen';
export { MemberCrashScreen } from './screens/MemberCrashScreen';
export { default as crashReportStrings } from './strings.en.json';
