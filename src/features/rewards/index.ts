export { RedemptionDetailScreen } from './screens/RedemptionDetailScreen';
export { RewardsScreen } from './screens/RewardsScreen';
