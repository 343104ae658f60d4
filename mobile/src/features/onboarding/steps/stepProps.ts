import type { FormFields } from '@/features/forms/formResult';

import type { OnboardingValues } from '../onboardingDraft';

export interface StepProps {
  form: FormFields<OnboardingValues>;
}
