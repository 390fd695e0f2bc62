import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

/** Navigates from outside a screen, such as after a notification press. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
