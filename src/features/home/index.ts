export { HomeScreen } from './screens/HomeScreen';
export { ScoreBreakdownScreen } from './screens/ScoreBreakdownScreen';
