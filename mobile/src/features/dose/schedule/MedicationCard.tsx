import { getDoseNoun } from '@evenweek/domain';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, Column, ListCard, ListRow, Sheet, Text } from '@/design';
import { useToday } from '@/services/clock';

import { formatSchedule } from '../doseText';
import type { DoseState } from '../queries';
import { pauseMedication, stopMedications } from './medicationActions';

export function MedicationCard({ history, summary: { medication } }: DoseState): ReactNode {
  const store = useStore();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPaused = medication.pausedDate !== null;

  async function pauseSchedule(): Promise<void> {
    await pauseMedication(store, medication, today);
    setIsSheetOpen(false);
  }

  async function stopSchedule(): Promise<void> {
    await stopMedications(store, history.medications, today);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={CalendarClock}
          title="Schedule"
          subtitle={formatSchedule(medication)}
          onPress={() => router.push('/dose/schedule')}
        />
        <ListRow
          icon={ArrowLeftRight}
          title="Switch medicine"
          subtitle="Your history stays as it is"
          onPress={() => router.push('/dose/switch')}
        />
        {medication.endDate === null && (
          <ListRow
            icon={Pause}
            title={isPaused ? 'Mark as stopped' : 'Pause or stop'}
            subtitle="No countdown or dose reminders"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={`Not taking ${medication.name}?`}
      >
        <Text color="textMuted">
          No {getDoseNoun(medication.route)} will be due, and your chart will show the level fading.
          You can resume here at any time. Talk to your prescriber before you stop or restart.
        </Text>
        <Column gap="sm">
          {!isPaused && <Button label="Pause for now" onPress={pauseSchedule} />}
          <Button label="I’ve stopped" variant="outline" onPress={stopSchedule} />
        </Column>
      </Sheet>
    </>
  );
}
