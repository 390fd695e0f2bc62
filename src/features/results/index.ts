export { SessionCard } from './components/SessionCard';
export { useReadingText } from './hooks/useReadingText';
export { useSessionList } from './hooks/useSessions';
export { ManualEntryScreen } from './screens/ManualEntryScreen';
export { ResultsScreen } from './screens/ResultsScreen';
export { SessionDetailScreen } from './screens/SessionDetailScreen';
