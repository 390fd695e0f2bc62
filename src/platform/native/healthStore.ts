// Metro resolves healthStore.ios.ts on iOS, so each bundle imports only its own platform's library.
export { createHealthConnectStore as createNativeHealthStore } from './healthConnectStore';
