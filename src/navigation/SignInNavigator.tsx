import type { ReactElement } from 'react';
import { CodeEntryScreen, EmailEntryScreen, WelcomeScreen } from '../features/auth';
import { RootStack } from './RootStack';

export function SignInNavigator(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Welcome" component={WelcomeScreen} />
      <RootStack.Screen name="EmailEntry" component={EmailEntryScreen} />
      <RootStack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </RootStack.Navigator>
  );
}
