import { SYMPTOM_LABELS, SYMPTOMS, type SymptomLog } from '@evenweek/domain';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Card, Chip, Column, Divider, Row, SPACING, Text } from '@/design';

import { SeverityControl } from './SeverityControl';
import { UrgentCareNotice } from './UrgentCareNotice';
import { useQuickSymptomLog } from './useQuickSymptomLog';

export function openSymptomLog(id: string): void {
  router.push({ pathname: '/symptoms', params: { id } });
}

function ActiveLogControls({
  log,
  onSeverityChange,
}: {
  log: SymptomLog;
  onSeverityChange: (severity: number) => unknown;
}): ReactNode {
  return (
    <Column gap="xs">
      <Divider />
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">{SYMPTOM_LABELS[log.symptom]}: how bad?</Text>
        </Column>
        <Button
          label={log.note ? 'Edit note' : 'Add note'}
          variant="plain"
          isCompact
          onPress={() => openSymptomLog(log.id)}
          style={styles.trailingButton}
        />
      </Row>
      <SeverityControl symptom={log.symptom} severity={log.severity} onChange={onSeverityChange} />
    </Column>
  );
}

/** Logs a symptom in one tap. The chips scroll in one row, or wrap with `isExpanded`. */
export function SymptomChips({ isExpanded = false }: { isExpanded?: boolean }): ReactNode {
  const { symptomsToday, activeLog, urgentSymptoms, logSymptom, setSeverity } =
    useQuickSymptomLog();
  const chips = SYMPTOMS.map((symptom) => {
    const label = SYMPTOM_LABELS[symptom];
    const isLogged = symptomsToday.has(symptom);
    return (
      <Chip
        key={symptom}
        label={label}
        accessibilityLabel={`Log ${label.toLowerCase()}${isLogged ? ' again' : ''}`}
        icon={isLogged ? Check : undefined}
        isSelected={isLogged}
        onPress={() => logSymptom(symptom)}
      />
    );
  });

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Text role="heading" variant="cardTitle">
            How do you feel?
          </Text>
          {isExpanded && (
            <Text variant="caption" color="textMuted">
              One tap logs it. You can add detail afterwards.
            </Text>
          )}
        </Column>
        {!isExpanded && (
          <Button
            label="See all"
            accessibilityLabel="See all symptoms"
            variant="plain"
            isCompact
            onPress={() => router.push('/symptoms')}
            style={[styles.trailingButton, styles.headerButton]}
          />
        )}
      </Row>
      {isExpanded ? (
        <Row isWrapping>{chips}</Row>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          {chips}
        </ScrollView>
      )}
      {activeLog && <ActiveLogControls log={activeLog} onSeverityChange={setSeverity} />}
      {urgentSymptoms.map((symptom) => (
        <UrgentCareNotice key={symptom} symptom={symptom} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  trailingButton: { marginRight: -SPACING.md },
  headerButton: { marginVertical: -SPACING.sm },
});
