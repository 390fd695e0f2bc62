export { StationsScreen } from './screens/StationsScreen';
