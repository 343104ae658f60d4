import {
  countPeriodDays,
  formatCount,
  formatDose,
  formatLocalDate,
  formatMeasurementChange,
  formatNumber,
  formatWeight,
  SEVERE_SYMPTOM_LEVEL,
  SYMPTOM_LABELS,
  type MonthlyReport,
} from '@evenweek/domain';

export interface SummaryItem {
  label: 'Doses' | 'Weight' | 'Protein' | 'Symptoms';
  figure: string;
  details: string[];
}

const NOTHING_LOGGED = { figure: 'None logged', details: [] };

function summarizeDoseLogs({ doses }: MonthlyReport): SummaryItem {
  const amounts = [...new Set(doses.map((dose) => dose.doseMg))].map(
    (doseMg) => `${doses.filter((dose) => dose.doseMg === doseMg).length} × ${formatDose(doseMg)}`,
  );
  if (amounts.length === 0) return { label: 'Doses', ...NOTHING_LOGGED };
  return {
    label: 'Doses',
    figure: formatCount(doses.length, 'dose'),
    details: amounts,
  };
}

function summarizeWeights({ weightSummary, weightChange, profile }: MonthlyReport): SummaryItem {
  if (!weightSummary) return { label: 'Weight', ...NOTHING_LOGGED };
  const { first, latest, changeKg, changePercent } = weightSummary;
  // Prescribers work in kilograms.
  const details = profile.weightUnit === 'kg' ? [] : [formatWeight(latest.value, 'kg')];
  if (weightChange) {
    details.push(
      `${formatMeasurementChange('weight_kg', weightChange.changeKg, profile)} this month`,
    );
  }
  if (first !== latest) {
    const change = formatMeasurementChange('weight_kg', changeKg, profile);
    const percent = formatNumber(Math.abs(changePercent), 1);
    details.push(`${change} (${percent}%) since ${formatLocalDate(first.localDate, 'MMM yyyy')}`);
  }
  return { label: 'Weight', figure: formatWeight(latest.value, profile.weightUnit), details };
}

function summarizeProteinDays({ protein, period }: MonthlyReport): SummaryItem {
  if (protein.meanG === null) return { label: 'Protein', ...NOTHING_LOGGED };
  return {
    label: 'Protein',
    figure: `${formatNumber(protein.meanG)} g a day`,
    details: [
      `Logged on ${protein.days.length} of ${formatCount(countPeriodDays(period), 'day')}`,
      `${protein.targetG} g target met on ${formatCount(protein.targetMetDayCount, 'day')}`,
    ],
  };
}

function summarizeSymptomLogs({ symptomLogs, symptoms }: MonthlyReport): SummaryItem {
  const [mostFrequent] = symptoms;
  if (!mostFrequent) return { label: 'Symptoms', ...NOTHING_LOGGED };
  const severeCount = symptomLogs.filter((log) => log.severity === SEVERE_SYMPTOM_LEVEL).length;
  return {
    label: 'Symptoms',
    figure: `${formatNumber(symptomLogs.length)} logged`,
    details: [
      `Most often ${SYMPTOM_LABELS[mostFrequent.symptom].toLowerCase()} (${mostFrequent.logCount})`,
      severeCount === 0 ? 'None severe' : `${severeCount} severe`,
    ],
  };
}

/** The four headline figures, shown in the app before the PDF is made and at the top of it. */
export function listSummaryItems(report: MonthlyReport): SummaryItem[] {
  return [
    summarizeDoseLogs(report),
    summarizeWeights(report),
    summarizeProteinDays(report),
    summarizeSymptomLogs(report),
  ];
}
