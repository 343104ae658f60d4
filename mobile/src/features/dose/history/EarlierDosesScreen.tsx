import {
  createSave,
  EARLIEST_DOSE_DATE,
  formatCount,
  formatDose,
  getInstantMs,
  listEarlierDoses,
  type DoseLog,
  type EarlierDose,
  type LocalDate,
  type Medication,
} from '@evenweek/domain';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStore } from '@/db/store';
import {
  Button,
  Card,
  Column,
  DateField,
  EmptyState,
  Icon,
  Notice,
  Screen,
  SPACING,
  Text,
  Touchable,
  useDiscardGuard,
} from '@/design';
import { writeWithUndo } from '@/features/undo/undo';
import { useTimeZone, useToday } from '@/services/clock';

import { DoseStateScreen } from '../DoseStateScreen';
import { formatSchedule, formatShortDate } from '../doseText';
import { filterByMedication, type DoseState } from '../queries';
import { ListCell } from './ListCell';

const TITLE = 'Earlier doses';

/** The id follows from the date, so that two devices adding the same doses do not double them. */
function createDoseLog(
  medication: Medication,
  { localDate, doseMg }: EarlierDose,
  timeZone: string,
): DoseLog {
  return {
    id: `${medication.id}:${localDate}`,
    medicationId: medication.id,
    takenAtMs: getInstantMs(localDate, medication.doseTime, timeZone),
    localDate,
    scheduledDate: localDate,
    doseMg,
    site: null,
    note: null,
    source: 'app',
  };
}

function EarlierDoseRow({
  dose,
  isSelected,
  onPress,
}: {
  dose: EarlierDose;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const date = formatShortDate(dose.localDate, useToday(), 'EEE d MMM');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={`${date}, ${formatDose(dose.doseMg)}`}
      onPress={onPress}
      pressedScale={0.99}
      style={styles.row}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'textMuted'}
        size={24}
      />
      <Column isFlexible>
        <Text color={isSelected ? 'text' : 'textMuted'}>{date}</Text>
      </Column>
      <Text variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'}>
        {isSelected ? formatDose(dose.doseMg) : 'Skipped'}
      </Text>
    </Touchable>
  );
}

function EarlierDosesContent({ history, summary }: DoseState): ReactNode {
  const store = useStore();
  const today = useToday();
  const timeZone = useTimeZone();
  const [startDate, setStartDate] = useState(summary.medication.startDate);
  const [skippedDates, setSkippedDates] = useState<readonly LocalDate[]>([]);
  const { discardSheet, closeScreen } = useDiscardGuard(
    skippedDates.length > 0 || startDate !== summary.medication.startDate,
  );
  const medication = { ...summary.medication, startDate };
  const steps = filterByMedication(history.titrationSteps, medication.id);
  const doses = listEarlierDoses(
    medication,
    steps,
    filterByMedication(history.doses, medication.id),
    today,
  );
  const selectedDoses = doses.filter(({ localDate }) => !skippedDates.includes(localDate));
  const hasDoseBeforeSteps = doses.some(({ localDate }) =>
    steps.every((step) => step.startDate > localDate),
  );
  const countText = formatCount(selectedDoses.length, 'dose');

  function toggleDate(date: LocalDate): void {
    setSkippedDates(
      skippedDates.includes(date)
        ? skippedDates.filter((other) => other !== date)
        : [...skippedDates, date],
    );
  }

  async function addDoses(): Promise<void> {
    const doseWrites = selectedDoses.map((dose) =>
      createSave('doseLog', createDoseLog(medication, dose, timeZone)),
    );
    await writeWithUndo(
      store,
      [createSave('medication', medication), ...doseWrites],
      `${countText} added`,
    );
    closeScreen();
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <Card>
        <Text color="textMuted">
          These follow your schedule: {formatSchedule(medication)}. Untick any you didn’t take.
        </Text>
        <DateField
          label={`Started ${medication.name} on`}
          value={startDate}
          minimumDate={EARLIEST_DOSE_DATE}
          maximumDate={today}
          onChange={setStartDate}
        />
      </Card>
      {doses.length > 0 && (
        <Notice
          tone={hasDoseBeforeSteps ? 'full' : 'primary'}
          message={
            hasDoseBeforeSteps
              ? `Doses with no step use ${formatDose(medication.initialDoseMg)}. If you began on another amount, add your steps first.`
              : 'The amounts come from your steps.'
          }
        >
          <Button
            isCompact
            variant="outline"
            label="Edit steps"
            onPress={() => router.push('/dose/steps')}
          />
        </Notice>
      )}
    </Column>
  );

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      footer={
        <Button
          label={selectedDoses.length > 0 ? `Add ${countText}` : 'Add doses'}
          isDisabled={selectedDoses.length === 0}
          onPress={addDoses}
        />
      }
    >
      <FlashList
        data={doses}
        extraData={skippedDates}
        keyExtractor={({ localDate }) => localDate}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={CalendarPlus}
            title="Nothing to add"
            message="No scheduled dose falls before your first log. If you began earlier, change the date above."
          />
        }
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === doses.length - 1}>
            <EarlierDoseRow
              dose={item}
              isSelected={!skippedDates.includes(item.localDate)}
              onPress={() => toggleDate(item.localDate)}
            />
          </ListCell>
        )}
      />
      {discardSheet}
    </Screen>
  );
}

export function EarlierDosesScreen(): ReactNode {
  return <DoseStateScreen title={TITLE} content={EarlierDosesContent} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
