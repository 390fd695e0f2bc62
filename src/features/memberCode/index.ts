export { MemberCodeScreen } from './screens/MemberCodeScreen';
