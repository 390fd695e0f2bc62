import type { ReactElement } from 'react';
import { DisclaimerScreen } from '../features/auth';
import { ProfileSetupScreen } from '../features/profile';
import { useCurrentUser } from '../services/account/useCurrentUser';
import type { OnboardingStep } from '../services/account/useOnboardingStep';
import { memberScreens } from './MemberScreens';
import { operatorScreens } from './OperatorScreens';
import { RootStack } from './RootStack';

/** Only the current step's screens are registered, so no navigation can skip a step. */
const SCREENS_BY_STEP: Record<OnboardingStep, ReactElement> = {
  disclaimer: <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />,
  profile: <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />,
  complete: memberScreens,
};

export function MemberNavigator(props: { onboardingStep: OnboardingStep }): ReactElement {
  const isOperator = useCurrentUser().role === 'operator';
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {SCREENS_BY_STEP[props.onboardingStep]}
      {isOperator && props.onboardingStep === 'complete' && operatorScreens}
    </RootStack.Navigator>
  );
}
