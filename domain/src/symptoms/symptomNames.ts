export const SYMPTOMS = [
  'nausea',
  'vomiting',
  'diarrhoea',
  'constipation',
  'reflux',
  'bloating',
  'burping',
  'fatigue',
  'headache',
  'dizziness',
  'low_appetite',
  'injection_site_reaction',
  'hair_shedding',
  'abdominal_pain',
] as const;
export type Symptom = (typeof SYMPTOMS)[number];

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  nausea: 'Nausea',
  vomiting: 'Vomiting',
  diarrhoea: 'Diarrhoea',
  constipation: 'Constipation',
  reflux: 'Reflux',
  bloating: 'Bloating',
  burping: 'Burping',
  fatigue: 'Tiredness',
  headache: 'Headache',
  dizziness: 'Dizziness',
  low_appetite: 'Low appetite',
  injection_site_reaction: 'Site reaction',
  hair_shedding: 'Hair shedding',
  abdominal_pain: 'Stomach pain',
};

/** Formats a severity of 1, 2 or 3. */
export function formatSeverity(severity: number): string {
  if (severity >= 3) return 'Severe';
  return severity === 2 ? 'Moderate' : 'Mild';
}
