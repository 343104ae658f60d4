import {
  formatSeverity,
  isRedFlagSymptom,
  isUrgentSymptomLog,
  SYMPTOM_SEVERITIES,
  type Symptom,
} from '@evenweek/domain';
import type { ReactNode } from 'react';

import { Column, SegmentedControl, Text } from '@/design';

import { URGENT_CARE_TEXT } from './urgentCareText';

const OPTIONS = SYMPTOM_SEVERITIES.map((value) => ({ value, label: formatSeverity(value) }));

interface SeverityControlProps {
  symptom: Symptom;
  severity: number;
  onChange: (severity: number) => unknown;
}

export function SeverityControl({ symptom, severity, onChange }: SeverityControlProps): ReactNode {
  return (
    <Column gap="sm">
      <SegmentedControl
        accessibilityLabel="Severity"
        options={OPTIONS}
        value={severity}
        onChange={onChange}
      />
      {isRedFlagSymptom(symptom) && !isUrgentSymptomLog({ symptom, severity }) && (
        <Text variant="caption" color="textMuted">
          {URGENT_CARE_TEXT[symptom].caution}
        </Text>
      )}
    </Column>
  );
}
