import { countDaysBetween, createSave, getCycleStatus, type CycleLog } from '@evenweek/domain';
import { desc } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { Redirect } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { cycleLogs } from '@/db/tables/plan';
import { useLocalQuery } from '@/db/useLocalQuery';
import {
  Button,
  Card,
  EmptyState,
  ListCard,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
  Sheet,
  Skeleton,
  Text,
} from '@/design';
import { PremiumGate } from '@/features/premium/PremiumOffer';
import { useProfile } from '@/features/profile/queries';
import { writeWithUndo } from '@/features/undo/undo';
import { useToday } from '@/services/clock';

import { CycleDial } from './CycleDial';
import { describePeriod, formatPeriodDates, PHASE_CONTENT } from './cycleText';
import { PeriodForm } from './PeriodForm';

const TITLE = 'Your cycle';
/** For this many days, a period with no end is offered the one-tap "ended today". */
const ONGOING_DAY_COUNT = 10;

interface CycleOverviewProps {
  /** Newest first. */
  periods: readonly CycleLog[];
  onEdit: (period: CycleLog) => void;
}

function CycleOverview({ periods, onEdit }: CycleOverviewProps): ReactNode {
  const store = useStore();
  const today = useToday();
  const currentPeriod = periods.find(({ periodStart }) => periodStart <= today);
  if (!currentPeriod) {
    return (
      <EmptyState
        icon={CalendarHeart}
        tone="protein"
        title="Log your last period"
        message="Add the day it began, and your plan will allow for the hungrier second half of your cycle."
      />
    );
  }
  const { phase } = getCycleStatus(periods, today);
  const isOngoing =
    currentPeriod.periodEnd === null &&
    countDaysBetween(currentPeriod.periodStart, today) < ONGOING_DAY_COUNT;

  return (
    <>
      <Card>
        <CycleDial period={currentPeriod} today={today} />
        {isOngoing && (
          <Button
            label="It ended today"
            variant="soft"
            onPress={() =>
              writeWithUndo(
                store,
                [createSave('cycleLog', { ...currentPeriod, periodEnd: today })],
                'Period updated',
              )
            }
          />
        )}
      </Card>
      <Notice
        icon={Utensils}
        tone={phase === 'luteal' ? 'gentle' : 'primary'}
        title="What it changes in your plan"
        message={PHASE_CONTENT[phase].planEffect}
      />
      <SectionHeader title="Your periods" />
      <ListCard>
        {periods.map((period, index) => (
          <ListRow
            key={period.id}
            icon={Droplet}
            tone="protein"
            title={formatPeriodDates(period, today)}
            subtitle={describePeriod(period, periods[index - 1])}
            onPress={() => onEdit(period)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" isCentered>
        Phases are a calendar estimate. They aren’t contraception, and may not apply on hormonal
        contraception.
      </Text>
    </>
  );
}

function UnlockedCycleScreen(): ReactNode {
  const today = useToday();
  const periods = useLocalQuery({
    key: ['periods'],
    topics: ['cycleLog'],
    read: (db) => db.select().from(cycleLogs).orderBy(desc(cycleLogs.periodStart)),
  });
  const [form, setForm] = useState<{ title: string; period: CycleLog } | null>(null);

  function startPeriod(): void {
    setForm({
      title: 'Log a period',
      period: { id: randomUUID(), periodStart: today, periodEnd: null },
    });
  }

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Log a period" icon={Plus} onPress={startPeriod} />}
    >
      {periods ? (
        <CycleOverview
          periods={periods}
          onEdit={(period) => setForm({ title: 'Edit period', period })}
        />
      ) : (
        <Skeleton height={300} />
      )}
      <Sheet isOpen={form !== null} onClose={() => setForm(null)} title={form?.title ?? ''}>
        {form && periods && (
          <PeriodForm initialPeriod={form.period} periods={periods} onDone={() => setForm(null)} />
        )}
      </Sheet>
    </Screen>
  );
}

export function CycleScreen(): ReactNode {
  if (!useProfile().cycleTracking) return <Redirect href="/" />;
  return (
    <PremiumGate feature="cycle" title={TITLE}>
      <UnlockedCycleScreen />
    </PremiumGate>
  );
}
