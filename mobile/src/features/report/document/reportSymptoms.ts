import {
  addDaysToDate,
  describeSymptomFinding,
  formatCount,
  formatLocalDate,
  formatSeverity,
  roundTo,
  SEVERE_SYMPTOM_LEVEL,
  sumBy,
  SYMPTOM_LABELS,
  SYMPTOM_SEVERITIES,
  type MonthlyReport,
  type SymptomCount,
} from '@evenweek/domain';

import { html, type Markup } from './markup';
import { renderDailyBars } from './reportCharts';
import { renderSection } from './reportSections';

/** The opacity of the darkest cell; its text keeps a contrast above 4.5. */
const MAX_CELL_OPACITY = 0.45;

type Counts = Omit<SymptomCount, 'symptom'>;

function renderRowCells(label: string, counts: Counts, shotDayCounts: readonly number[]): Markup {
  const maximum = Math.max(1, ...shotDayCounts);
  const totals = [counts.logCount, counts.dayCount, ...counts.severityCounts];
  return html`<td class="nowrap">${label}</td>
    ${totals.map((count) => html`<td class="count">${count || '–'}</td>`)}
    ${shotDayCounts.map((count) => {
      const opacity = roundTo((MAX_CELL_OPACITY * count) / maximum, 2);
      const style = `background: rgba(90, 68, 174, ${opacity})`;
      return html`<td class="count" style="${style}">${count || '–'}</td>`;
    })}`;
}

function renderTable({
  symptoms,
  symptomLogs,
  symptomAxis,
  overallPattern,
}: MonthlyReport): Markup {
  const shotDayCount = symptomAxis.kind === 'daySinceShot' ? symptomAxis.barCount : 0;
  const overallCounts = overallPattern.logCounts.slice(0, shotDayCount);
  const totals: Counts = {
    logCount: symptomLogs.length,
    dayCount: new Set(symptomLogs.map((log) => log.localDate)).size,
    severityCounts: SYMPTOM_SEVERITIES.map((_, index) =>
      sumBy(symptoms, ({ severityCounts }) => severityCounts[index] ?? 0),
    ),
  };
  const headings = [
    'Logs',
    'Days',
    ...SYMPTOM_SEVERITIES.map(formatSeverity),
    ...overallCounts.map((_, day) => `Day ${day}`),
  ];
  const rows = symptoms.map(
    ({ symptom, pattern, ...counts }) =>
      html`<tr>
        ${renderRowCells(SYMPTOM_LABELS[symptom], counts, pattern.logCounts.slice(0, shotDayCount))}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>Symptom</th>
        ${headings.map((heading) => html`<th class="count">${heading}</th>`)}
      </tr>
    </thead>
    ${rows}
    <tr class="total">
      ${renderRowCells('All symptoms', totals, overallCounts)}
    </tr>
  </table>`;
}

export function renderSymptoms(report: MonthlyReport): Markup {
  const { symptoms, symptomAxis, overallPattern, period } = report;
  if (symptoms.length === 0)
    return renderSection('Symptoms', 'No symptoms logged this month', null);
  const remarks = [overallPattern, ...symptoms.map(({ pattern }) => pattern)].flatMap(
    (pattern) => describeSymptomFinding(pattern) ?? [],
  );
  if (overallPattern.unplacedLogCount > 0) {
    remarks.push(
      `${formatCount(overallPattern.unplacedLogCount, 'log')} fell outside days 0 to ${symptomAxis.barCount - 1} after a shot`,
    );
  }
  const isByDate = symptomAxis.kind === 'date';
  const days = overallPattern.logCounts
    .map((value, index) => ({ localDate: addDaysToDate(period.startDate, index), value }))
    .filter(({ value }) => value > 0);
  return renderSection(
    'Symptoms',
    isByDate ? 'Logs by date' : 'Day columns count logs by day since the shot; day 0 is shot day',
    [
      isByDate &&
        renderDailyBars({ label: 'Symptom logs by date', period, days, color: '#a99ddb' }),
      renderTable(report),
      remarks.length > 0 && html`<p>${remarks.join('. ')}.</p>`,
    ],
  );
}

/** Lists the severe symptoms with their dates, which a prescriber should see first. */
export function renderSevereSymptoms({ symptoms, symptomLogs }: MonthlyReport): Markup | null {
  const descriptions = symptoms.flatMap(({ symptom }) => {
    const dates = symptomLogs
      .filter((log) => log.symptom === symptom && log.severity === SEVERE_SYMPTOM_LEVEL)
      .map((log) => formatLocalDate(log.localDate));
    if (dates.length === 0) return [];
    return `${SYMPTOM_LABELS[symptom].toLowerCase()} (${[...new Set(dates)].join(', ')})`;
  });
  if (descriptions.length === 0) return null;
  return html`<p class="alert"><b>Logged as severe:</b> ${descriptions.join('; ')}</p>`;
}
