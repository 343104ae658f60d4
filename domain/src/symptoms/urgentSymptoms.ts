import type { Symptom } from './symptomNames';

export const SYMPTOM_SEVERITIES = [1, 2, 3] as const;
export const SEVERE_SYMPTOM_LEVEL = 3;

/** The symptoms that, when severe, can signal pancreatitis, gallbladder disease or dehydration. */
export type RedFlagSymptom = Extract<Symptom, 'abdominal_pain' | 'vomiting'>;

export function isRedFlagSymptom(symptom: Symptom): symptom is RedFlagSymptom {
  return symptom === 'abdominal_pain' || symptom === 'vomiting';
}

export function isUrgentSymptomLog(log: { symptom: Symptom; severity: number }): boolean {
  return isRedFlagSymptom(log.symptom) && log.severity >= SEVERE_SYMPTOM_LEVEL;
}
