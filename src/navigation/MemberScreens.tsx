import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

/** The screens of a member who has completed onboarding. */
export const memberScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
  </RootStack.Group>
);
