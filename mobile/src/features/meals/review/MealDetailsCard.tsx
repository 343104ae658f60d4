import { getLocalTime, MAX_NAME_LENGTH, type LocalDate } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Card, DateField, Field, SegmentedControl, TextField, TimeField } from '@/design';
import { useNowMs, useTimeZone, useToday } from '@/services/clock';

import { getReviewTitle, isInFuture } from './resolveReview';
import type { MealReview } from '../mealDraft';

const SHARE_OPTIONS = [
  { value: 1, label: 'All' },
  { value: 0.75, label: 'Most' },
  { value: 0.5, label: 'Half' },
  { value: 0.25, label: 'A quarter' },
];

interface ReviewCardProps {
  review: MealReview;
  onChange: (changes: Partial<MealReview>) => void;
}

export function EatenShareCard({ review, onChange }: ReviewCardProps): ReactNode {
  const { eatenShare } = review;
  return (
    <Card>
      <Field
        label="I ate"
        hint={eatenShare < 1 ? `${eatenShare * 100}% of the weights above is counted.` : undefined}
      >
        <SegmentedControl
          accessibilityLabel="I ate"
          options={SHARE_OPTIONS}
          value={eatenShare}
          onChange={(share) => onChange({ eatenShare: share })}
        />
      </Field>
    </Card>
  );
}

interface MealDetailsCardProps extends ReviewCardProps {
  date: LocalDate;
  /** The time of the logged meal that is being edited. */
  loggedAtMs?: number;
}

export function MealDetailsCard({
  review,
  date,
  loggedAtMs,
  onChange,
}: MealDetailsCardProps): ReactNode {
  const nowMs = useNowMs();
  const today = useToday();
  const timeZone = useTimeZone();
  const time = review.mealTime?.time ?? getLocalTime(loggedAtMs ?? nowMs, timeZone);
  return (
    <Card>
      <TextField
        label="Name"
        placeholder={getReviewTitle(review)}
        maxLength={MAX_NAME_LENGTH}
        value={review.title}
        onChangeText={(title) => onChange({ title })}
      />
      <DateField
        label="Date"
        value={date}
        maximumDate={today}
        onChange={(nextDate) => onChange({ mealTime: { date: nextDate, time } })}
      />
      <TimeField
        label="Time"
        value={time}
        error={
          isInFuture(review, { nowMs, timeZone }) ? 'That time hasn’t happened yet.' : undefined
        }
        onChange={(nextTime) => onChange({ mealTime: { date, time: nextTime } })}
      />
    </Card>
  );
}
