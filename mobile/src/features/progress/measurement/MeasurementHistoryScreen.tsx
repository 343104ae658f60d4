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
  useIsNarrow,
} from '@/design';
import { PagedList } from '@/design/components/PagedList';
import { useProfile } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

import { formatEntryLabel } from '../formatEntryDate';
import { MeasurementSheet } from '../MeasurementSheet';
import { MEASUREMENT_KINDS, MEASUREMENT_OPTIONS, parseMeasurementType } from './measurementKinds';
import { useMeasurementHistory } from './queries';

const PAGE_SIZE = 100;
/** Below this width, the change moves under the value. */
const FULL_ROW_WIDTH = 190;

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
  const isNarrow = useIsNarrow(FULL_ROW_WIDTH);
  const date = formatEntryLabel(localDate, today);
  const change = previous && formatMeasurementChange(type, value - previous.value, profile);
  return (
    <ListRow
      title={formatMeasurement(type, value, profile)}
      subtitle={isNarrow && change ? `${date}, ${change}` : date}
      value={isNarrow ? undefined : change}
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
      title="History"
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
