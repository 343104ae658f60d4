import { formatSeverity, SEVERE_SYMPTOM_LEVEL, SYMPTOM_LABELS } from '@evenweek/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  Column,
  formatClockTime,
  Row,
  Screen,
  SectionHeader,
  Skeleton,
  SPACING,
  Text,
  Touchable,
  type TextTone,
} from '@/design';
import { PagedList } from '@/design/components/PagedList';
import { PremiumOffer } from '@/features/premium/PremiumOffer';
import { useIsPremium } from '@/features/premium/useIsPremium';
import { formatEntryLabel } from '@/features/progress/formatEntryDate';
import { useToday } from '@/services/clock';

import { PatternExplorer } from './PatternCards';
import { useSymptomHistory, type SymptomHistoryEntry } from './queries';
import { openSymptomLog, SymptomGrid } from './SymptomChips';
import { SymptomEditor } from './SymptomEditor';

const PAGE_SIZE = 50;

function getSeverityTone(severity: number): TextTone {
  if (severity === SEVERE_SYMPTOM_LEVEL) return 'danger';
  return severity === 1 ? 'gentle' : 'full';
}

function HistoryRow({ entry }: { entry: SymptomHistoryEntry }): ReactNode {
  const today = useToday();
  const { id, symptom, severity, localDate, atMs, daysSinceShot, note } = entry;
  const dayText = daysSinceShot === null ? '' : ` · day ${daysSinceShot}`;
  const when = `${formatEntryLabel(localDate, today)}, ${formatClockTime(atMs)}${dayText}`;
  return (
    <Touchable
      accessibilityLabel={[SYMPTOM_LABELS[symptom], formatSeverity(severity), when, note]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openSymptomLog(id)}
      pressedScale={0.99}
      style={styles.row}
    >
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">{SYMPTOM_LABELS[symptom]}</Text>
          <Text variant="caption" color="textMuted">
            {when}
          </Text>
        </Column>
        <Badge label={formatSeverity(severity)} tone={getSeverityTone(severity)} />
      </Row>
      {note ? (
        <Text variant="caption" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}

function SymptomsOverview(): ReactNode {
  const isPremium = useIsPremium();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = useSymptomHistory(limit);
  const header = (
    <Column gap="md">
      <SymptomGrid />
      {isPremium ? <PatternExplorer /> : <PremiumOffer feature="symptomPatterns" />}
      <SectionHeader title="History" />
    </Column>
  );
  const emptyCard = (
    <Card>
      <Text color="textMuted">
        Nothing logged yet. Tap a symptom above whenever you notice one.
      </Text>
    </Card>
  );
  return (
    <Screen title="Symptoms" isScrollable={false}>
      <PagedList
        items={entries ?? []}
        renderRow={(entry) => <HistoryRow entry={entry} />}
        header={header}
        placeholder={entries ? emptyCard : <Skeleton height={120} />}
        onEndReached={() => entries?.length === limit && setLimit(limit + PAGE_SIZE)}
      />
    </Screen>
  );
}

export function SymptomsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <SymptomEditor id={id} /> : <SymptomsOverview />;
}

const styles = StyleSheet.create({ row: { gap: SPACING.xs, paddingVertical: SPACING.md } });
