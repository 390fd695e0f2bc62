import { ActivityScreen } from '../features/activity';
import { PasskeysScreen } from '../features/auth';
import { DevicesScreen } from '../features/devices';
import { ScoreBreakdownScreen } from '../features/home';
import { MemberCodeScreen } from '../features/memberCode';
import { EditProfileScreen } from '../features/profile';
import { ReportLinkScreen, ReportScreen } from '../features/reports';
import { ManualEntryScreen, SessionDetailScreen } from '../features/results';
import { RedemptionDetailScreen, RewardsScreen } from '../features/rewards';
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

    <RootStack.Screen name="MemberCode" component={MemberCodeScreen} />
    <RootStack.Screen name="SessionDetail" component={SessionDetailScreen} />
    <RootStack.Screen name="ManualEntry" component={ManualEntryScreen} />
    <RootStack.Screen name="ScoreBreakdown" component={ScoreBreakdownScreen} />
    <RootStack.Screen name="Report" component={ReportScreen} />
    <RootStack.Screen name="ReportLink" component={ReportLinkScreen} />

    <RootStack.Screen name="Rewards" component={RewardsScreen} />
    <RootStack.Screen name="RedemptionDetail" component={RedemptionDetailScreen} />

    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
    <RootStack.Screen name="DisclaimerText" component={DisclaimerTextScreen} />
    <RootStack.Screen name="Activity" component={ActivityScreen} />
    <RootStack.Screen name="Devices" component={DevicesScreen} />
  </RootStack.Group>
);
