export { DeviceSyncTask } from './components/DeviceSyncTask';
export { useLiveHeartRate, useSyncNow } from './hooks/useDeviceSync';
export { DevicesScreen } from './screens/DevicesScreen';
export { sampleBatchKind, scaleReadingKind } from './service/queueKinds';
