import type { DayPlan, PlanInput } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/design';

import { describeNotice } from './planText';

export function DayNotices({ day, input }: { day: DayPlan; input: PlanInput }): ReactNode {
  // A missing meal already explains a shortfall of protein or energy.
  const notices = day.notices.includes('missingMeals')
    ? day.notices.filter((notice) => notice === 'missingMeals' || notice === 'overProteinLimit')
    : day.notices;
  return notices.map((notice) => (
    <Notice key={notice} tone="full" {...describeNotice(notice, day, input)} />
  ));
}
