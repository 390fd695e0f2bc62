export { useAccountLanguage, useChangeLanguage } from './hooks/useAccountLanguage';
export { useProfileSync } from './hooks/useProfileSync';
export { EditProfileScreen } from './screens/EditProfileScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
