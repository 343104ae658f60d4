import { SYMPTOMS, type Symptom } from './symptomNames';
import { SYMPTOM_SEVERITIES } from './urgentSymptoms';
import type { SymptomLog } from '../records';

export interface SymptomCount {
  symptom: Symptom;
  logCount: number;
  dayCount: number;
  /** The number of mild, moderate and severe logs. */
  severityCounts: number[];
}

/** Counts the symptoms that occur in `logs`, most frequent first. */
export function countSymptoms(
  logs: readonly Pick<SymptomLog, 'symptom' | 'severity' | 'localDate'>[],
): SymptomCount[] {
  return SYMPTOMS.map((symptom) => {
    const symptomLogs = logs.filter((log) => log.symptom === symptom);
    return {
      symptom,
      logCount: symptomLogs.length,
      dayCount: new Set(symptomLogs.map((log) => log.localDate)).size,
      severityCounts: SYMPTOM_SEVERITIES.map(
        (severity) => symptomLogs.filter((log) => log.severity === severity).length,
      ),
    };
  })
    .filter(({ logCount }) => logCount > 0)
    .sort((first, second) => second.logCount - first.logCount);
}
