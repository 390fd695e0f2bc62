import type { Schemas } from '../api/types';
import { useCurrentUserSelector } from './useCurrentUser';

export type OnboardingStep = 'disclaimer' | 'profile' | 'complete';

function getOnboardingStep(user: Schemas['User']): OnboardingStep {
  if (user.disclaimerAcceptedAt === null || user.healthDataConsentAt === null) {
    return 'disclaimer';
  }
  return user.birthDate === null ? 'profile' : 'complete';
}

export function useOnboardingStep(): OnboardingStep {
  return useCurrentUserSelector(getOnboardingStep);
}
