import type { ReactElement } from 'react';
import { useAccountLanguage } from '../features/profile';
import { MemberNavigator } from '../navigation/MemberNavigator';
import { NavigationRoot } from '../navigation/NavigationRoot';
import type { Account } from '../services/account/account';
import { AccountProvider } from '../services/account/AccountContext';
import { useOnboardingStep } from '../services/account/useOnboardingStep';
import { BackgroundTasks } from './BackgroundTasks';

function SignedInContent(): ReactElement {
  const onboardingStep = useOnboardingStep();
  useAccountLanguage();

  return (
    <NavigationRoot>
      <MemberNavigator onboardingStep={onboardingStep} />
      {onboardingStep === 'complete' && <BackgroundTasks />}
    </NavigationRoot>
  );
}

export function SignedInApp({ account }: { account: Account }): ReactElement {
  return (
    <AccountProvider account={account}>
      <SignedInContent />
    </AccountProvider>
  );
}
