import type { ReactNode } from 'react';

import { LimitFields } from '@/features/profile/LimitFields';

import type { StepProps } from './stepProps';

export function LimitsStep({ form }: StepProps): ReactNode {
  return <LimitFields form={form} volumeUnit={form.values.volumeUnit} />;
}
