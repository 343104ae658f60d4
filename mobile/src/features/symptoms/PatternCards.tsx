import {
  countPeriodDays,
  describeSymptomFinding,
  formatCount,
  sumBy,
  SYMPTOM_LABELS,
  type Symptom,
  type SymptomAxis,
  type SymptomPattern,
} from '@evenweek/domain';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  Chip,
  Column,
  EmptyState,
  Icon,
  ListRow,
  Row,
  Skeleton,
  Text,
  TouchableCard,
} from '@/design';

import { ChipScroller } from './ChipScroller';
import { describePatternCounts, PatternChart } from './PatternChart';
import { useSymptomPatterns } from './queries';

function getTitle(pattern: SymptomPattern): string {
  return (
    describeSymptomFinding(pattern) ??
    (pattern.symptom ? SYMPTOM_LABELS[pattern.symptom] : 'All symptoms')
  );
}

function getSubtitle(axis: SymptomAxis): string {
  const weekCount = countPeriodDays(axis.period) / 7;
  return `${axis.kind === 'date' ? 'By date' : 'By day since your shot'}, last ${weekCount} weeks`;
}

function listFootnotes(axis: SymptomAxis, { finding, unplacedLogCount }: SymptomPattern): string[] {
  const footnotes = axis.kind === 'date' ? [] : ['Day 0 is shot day.'];
  if (!finding) footnotes.push('No clear pattern yet. It takes a few weeks of logs to tell.');
  if (unplacedLogCount > 0)
    footnotes.push(`${formatCount(unplacedLogCount, 'log')} fell outside these days.`);
  return footnotes;
}

function hasBars({ logCounts }: SymptomPattern): boolean {
  return sumBy(logCounts, (count) => count) > 0;
}

function PatternHeading({
  axis,
  pattern,
}: {
  axis: SymptomAxis;
  pattern: SymptomPattern;
}): ReactNode {
  return (
    <Column gap="xxs" style={styles.heading}>
      <Text variant="cardTitle">{getTitle(pattern)}</Text>
      <Text variant="caption" color="textMuted">
        {getSubtitle(axis)}
      </Text>
    </Column>
  );
}

/** The pattern view: overall, and for each logged symptom. */
export function PatternExplorer(): ReactNode {
  const patterns = useSymptomPatterns();
  const [selectedSymptom, setSelectedSymptom] = useState<Symptom | null>(null);
  if (!patterns) return <Skeleton height={260} />;
  const { axis, overall, bySymptom } = patterns;
  if (!hasBars(overall)) {
    const message =
      bySymptom.length > 0
        ? 'Log your shots too, and each symptom is placed on its day since the shot.'
        : 'Log symptoms as they happen, and you’ll see which days they tend to fall on.';
    return (
      <Card>
        <EmptyState
          icon={ChartColumn}
          tone="gentle"
          title="No pattern to show yet"
          message={message}
        />
      </Card>
    );
  }
  const pattern = bySymptom.find(({ symptom }) => symptom === selectedSymptom) ?? overall;
  const footnotes = listFootnotes(axis, pattern);
  return (
    <Card>
      <PatternHeading axis={axis} pattern={pattern} />
      <PatternChart axis={axis} pattern={pattern} />
      {footnotes.length > 0 && (
        <Text variant="caption" color="textMuted">
          {footnotes.join(' ')}
        </Text>
      )}
      <ChipScroller role="radiogroup" aria-label="Symptom shown">
        {[overall, ...bySymptom].map(({ symptom }) => (
          <Chip
            key={symptom ?? 'all'}
            role="radio"
            label={symptom ? SYMPTOM_LABELS[symptom] : 'All'}
            isSelected={symptom === pattern.symptom}
            onPress={() => setSelectedSymptom(symptom)}
          />
        ))}
      </ChipScroller>
    </Card>
  );
}

/** Shows the most frequent symptom that has a finding, or else all symptoms, and opens Symptoms. */
export function PatternSummary(): ReactNode {
  const patterns = useSymptomPatterns();
  if (!patterns) return <Skeleton height={200} />;
  const { axis, overall, bySymptom } = patterns;
  if (!hasBars(overall)) {
    return (
      <Card isList>
        <ListRow
          icon={ChartColumn}
          tone="gentle"
          title="Symptoms"
          subtitle="Log them in one tap to see their pattern"
          onPress={() => router.push('/symptoms')}
        />
      </Card>
    );
  }
  const pattern = bySymptom.find(({ finding }) => finding) ?? overall;
  return (
    <TouchableCard
      accessibilityLabel={`${getTitle(pattern)}. ${describePatternCounts({ axis, pattern })}`}
      onPress={() => router.push('/symptoms')}
    >
      <Row isSpaced>
        <PatternHeading axis={axis} pattern={pattern} />
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Row>
      <PatternChart axis={axis} pattern={pattern} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
});
