import { ActivityScreen } from '../features/activity';
import { DevicesScreen } from '../features/devices';
import { PasskeysScreen } from '../features/auth';
import { EditProfileScreen } from '../features/profile';
import {
  DisclaimerTextScreen,
  NotificationSettingsScreen,
  SettingsScreen,
} from '../features/settings';
import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

/** The screens of a member who has completed onboarding. */
export const memberScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Tabs" component={TabNavigator} />

    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
    <RootStack.Screen name="DisclaimerText" component={DisclaimerTextScreen} />
    <RootStack.Screen name="Activity" component={ActivityScreen} />
    <RootStack.Screen name="Devices" component={DevicesScreen} />
  </RootStack.Group>
);
