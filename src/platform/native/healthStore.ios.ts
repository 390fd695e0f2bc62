export { createHealthKitStore as createNativeHealthStore } from './healthKitStore';
