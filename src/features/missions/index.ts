export { ClaimCelebration } from './components/ClaimCelebration';
export { TodayMissionsCard } from './components/TodayMissionsCard';
export { useHasUnclaimedPoints } from './hooks/useMissionBoard';
export { MissionsScreen } from './screens/MissionsScreen';
export { storeMissionBoard } from './service/boardCache';
export { missionTapKind } from './service/missionTapKind';
export { computeRolloverDelayMs } from './utils/periods';
