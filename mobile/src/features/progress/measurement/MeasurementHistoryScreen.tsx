import {
  formatMeasurement,
  formatMeasurementChange,
  MEASUREMENT_LABELS,
  type Measurement,
} from '@evenweek/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  SegmentedControl,
  Skeleton,
} from '@/design';
import { PagedList } from '@/design/components/PagedList';
import { useProfile } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { formatEntryLabel } from '../formatEntryDate';
import { MeasurementSheet } from '../MeasurementSheet';
import { MEASUREMENT_KINDS, MEASUREMENT_OPTIONS, parseMeasurementType } from './measurementKinds';
import { useMeasurementHistory } from './queries';

const PAGE_SIZE = 100;

function HistoryRow({
  entry,
  previous,
}: {
  entry: Measurement;
  previous: Measurement | undefined;
}): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const { id, type, value, localDate } = entry;
  return (
    <ListRow
      title={formatMeasurement(type, value, profile)}
      subtitle={formatEntryLabel(localDate, today)}
      value={previous && formatMeasurementChange(type, value - previous.value, profile)}
      onPress={() => router.push({ pathname: '/measurement/log', params: { id } })}
    />
  );
}

export function MeasurementHistoryScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ type?: string }>();
  const [type, setType] = useState(parseMeasurementType(parameters.type));
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = useMeasurementHistory(type, limit);
  const { icon, advice } = MEASUREMENT_KINDS[type];
  const addLabel = `Add ${MEASUREMENT_LABELS[type].toLowerCase()}`;
  const emptyCard = (
    <Card>
      <EmptyState icon={icon} title="No entries yet" message={advice}>
        <Button label={addLabel} icon={Plus} onPress={() => setIsSheetOpen(true)} />
      </EmptyState>
    </Card>
  );
  return (
    <Screen
      title="Measurements"
      isScrollable={false}
      headerRight={
        <IconButton
          icon={Plus}
          variant="primary"
          accessibilityLabel="Add a measurement"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <PagedList
        items={entries ?? []}
        renderRow={(entry, index) => <HistoryRow entry={entry} previous={entries?.[index + 1]} />}
        header={
          <SegmentedControl
            accessibilityLabel="Measurement shown"
            options={MEASUREMENT_OPTIONS}
            value={type}
            onChange={setType}
          />
        }
        placeholder={entries ? emptyCard : <Skeleton height={240} />}
        onEndReached={() => entries?.length === limit && setLimit(limit + PAGE_SIZE)}
      />
      <MeasurementSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        initialType={type}
      />
    </Screen>
  );
}
