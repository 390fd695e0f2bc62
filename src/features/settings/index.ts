export { useEventNotifications } from './hooks/useEventNotifications';
export { useReminders } from './hooks/useReminders';
export { DisclaimerTextScreen } from './screens/DisclaimerTextScreen';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
