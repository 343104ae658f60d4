import { SYMPTOM_LABELS, SYMPTOMS, type Symptom } from '@evenweek/domain';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Chip, Column, Divider, Row, SPACING, Text } from '@/design';

import { ChipScroller } from './ChipScroller';
import { SeverityControl } from './SeverityControl';
import { UrgentCareNotice } from './UrgentCareNotice';
import { useQuickSymptomLog, type QuickSymptomLog } from './useQuickSymptomLog';

export function openSymptomLog(id: string): void {
  router.push({ pathname: '/symptoms', params: { id } });
}

function SymptomChip({
  symptom,
  quickLog: { symptomsToday, logSymptom },
}: {
  symptom: Symptom;
  quickLog: QuickSymptomLog;
}): ReactNode {
  const label = SYMPTOM_LABELS[symptom];
  const isLogged = symptomsToday.has(symptom);
  return (
    <Chip
      label={label}
      accessibilityLabel={`Log ${label.toLowerCase()}${isLogged ? ' again' : ''}`}
      icon={isLogged ? Check : undefined}
      isSelected={isLogged}
      onPress={() => logSymptom(symptom)}
    />
  );
}

function ActiveLogControls({
  quickLog: { activeLog, setSeverity },
}: {
  quickLog: QuickSymptomLog;
}): ReactNode {
  if (!activeLog) return null;
  return (
    <Column gap="md">
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong">{SYMPTOM_LABELS[activeLog.symptom]}: how bad?</Text>
        </Column>
        <Button
          label={activeLog.note ? 'Edit note' : 'Add note'}
          variant="plain"
          isCompact
          onPress={() => openSymptomLog(activeLog.id)}
          style={styles.noteButton}
        />
      </Row>
      <SeverityControl
        symptom={activeLog.symptom}
        severity={activeLog.severity}
        onChange={setSeverity}
      />
    </Column>
  );
}

/** Today's row of chips, each of which logs a symptom in one tap. */
export function SymptomChips(): ReactNode {
  const quickLog = useQuickSymptomLog();
  return (
    <Column gap="md">
      <ChipScroller role="group" aria-label="Log a symptom">
        <Chip
          label="Symptoms"
          accessibilityLabel="See all symptoms"
          icon={Activity}
          onPress={() => router.push('/symptoms')}
        />
        {SYMPTOMS.map((symptom) => (
          <SymptomChip key={symptom} symptom={symptom} quickLog={quickLog} />
        ))}
      </ChipScroller>
      {quickLog.activeLog && (
        <Card>
          <ActiveLogControls quickLog={quickLog} />
        </Card>
      )}
      {quickLog.urgentSymptoms.map((symptom) => (
        <UrgentCareNotice key={symptom} symptom={symptom} />
      ))}
    </Column>
  );
}

/** The same chips with all of them in view. */
export function SymptomGrid(): ReactNode {
  const quickLog = useQuickSymptomLog();
  return (
    <Card>
      <View>
        <Text role="heading" variant="cardTitle">
          How do you feel?
        </Text>
        <Text variant="caption" color="textMuted">
          One tap logs it. You can add detail afterwards.
        </Text>
      </View>
      <Row isWrapping style={styles.grid}>
        {SYMPTOMS.map((symptom) => (
          <View key={symptom} style={styles.gridCell}>
            <SymptomChip symptom={symptom} quickLog={quickLog} />
          </View>
        ))}
      </Row>
      {quickLog.activeLog && <Divider />}
      <ActiveLogControls quickLog={quickLog} />
      {quickLog.urgentSymptoms.map((symptom) => (
        <UrgentCareNotice key={symptom} symptom={symptom} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  noteButton: { marginRight: -SPACING.md, marginVertical: -SPACING.sm },
  grid: { gap: SPACING.xs, rowGap: SPACING.sm },
  gridCell: { flexGrow: 1, maxWidth: '100%' },
});
