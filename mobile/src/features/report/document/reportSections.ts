import {
  computeSeriesMean,
  formatDose,
  formatLocalDate,
  formatMeasurement,
  formatNumber,
  formatSeverity,
  getLocalTime,
  MEASUREMENT_LABELS,
  SITE_LABELS,
  SYMPTOM_LABELS,
  type DoseLog,
  type MeasurementType,
  type MonthlyReport,
} from '@evenweek/domain';

import { html, type Markup, type MarkupValue } from './markup';
import { renderDailyBars, renderWeightChart } from './reportCharts';

/** More doses than this are set in columns, so that a daily medicine does not fill the page. */
const MAX_SINGLE_COLUMN_DOSE_COUNT = 8;
const DOSE_COLUMN_COUNT = 3;

export function renderSection(title: string, subtitle: string, content: MarkupValue): Markup {
  return html`<section>
    <h2>${title} <small>${subtitle}</small></h2>
    ${content}
  </section>`;
}

function renderDoseTable(
  report: MonthlyReport,
  doses: readonly DoseLog[],
  hasNames: boolean,
): Markup {
  const hasSites = report.doses.some((dose) => dose.site !== null);
  const rows = doses.map(
    (dose) =>
      html`<tr>
        <td class="nowrap">${formatLocalDate(dose.localDate, 'EEE d MMM')}</td>
        <td class="nowrap">${getLocalTime(dose.takenAtMs, report.profile.timeZone)}</td>
        ${hasNames && html`<td>${report.medications.find(({ id }) => id === dose.medicationId)?.name ?? null}</td>`}
        <td class="nowrap"><b>${formatDose(dose.doseMg)}</b></td>
        ${hasSites && html`<td>${dose.site ? SITE_LABELS[dose.site] : '–'}</td>`}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>Date</th>
        <th>Time</th>
        ${hasNames && html`<th>Medicine</th>`}
        <th>Amount</th>
        ${hasSites && html`<th>Site</th>`}
      </tr>
    </thead>
    ${rows}
  </table>`;
}

export function renderDoses(report: MonthlyReport): Markup {
  const { doses, medications } = report;
  if (doses.length === 0) return renderSection('Doses', 'No doses logged this month', null);
  if (doses.length <= MAX_SINGLE_COLUMN_DOSE_COUNT) {
    return renderSection('Doses', '', renderDoseTable(report, doses, true));
  }
  const hasNames = medications.length > 1;
  const columnCount = hasNames ? DOSE_COLUMN_COUNT - 1 : DOSE_COLUMN_COUNT;
  const rowCount = Math.ceil(doses.length / columnCount);
  const tables = Array.from({ length: columnCount }, (_, index) =>
    renderDoseTable(report, doses.slice(index * rowCount, (index + 1) * rowCount), hasNames),
  );
  return renderSection('Doses', '', html`<div class="columns">${tables}</div>`);
}

function renderMeasurementValues(
  { series, profile }: MonthlyReport,
  type: MeasurementType,
): Markup | null {
  if (series[type].length === 0) return null;
  const values = series[type].map(
    ({ localDate, value }) =>
      html` <span class="nowrap"
        >·
        <span class="muted">${formatLocalDate(localDate)}</span>
        ${formatMeasurement(type, value, profile)}</span
      >`,
  );
  return html`<p class="values"><b>${MEASUREMENT_LABELS[type]}</b>${values}</p>`;
}

export function renderWeight(report: MonthlyReport): Markup {
  const hasWeights = report.series.weight_kg.length > 0;
  const meanSteps = computeSeriesMean(report.series.steps);
  return renderSection(
    'Weight',
    hasWeights ? 'Weigh-ins and their trend, shaded by dose' : 'No weigh-ins logged this month',
    [
      hasWeights && renderWeightChart(report),
      renderMeasurementValues(report, 'weight_kg'),
      renderMeasurementValues(report, 'waist_cm'),
      renderMeasurementValues(report, 'strength_kg'),
      meanSteps !== null &&
        html`<p class="values">
          <b>Steps</b> · ${formatNumber(meanSteps)} on an average logged day
        </p>`,
    ],
  );
}

export function renderProtein({ protein, period }: MonthlyReport): Markup {
  const title = 'Protein per day';
  if (protein.days.length === 0) return renderSection(title, 'No meals logged this month', null);
  return renderSection(
    title,
    'Grams; the dashed line is the current target',
    renderDailyBars({
      label: title,
      period,
      days: protein.days,
      color: '#ee9478',
      target: { value: protein.targetG, label: `${protein.targetG} g` },
    }),
  );
}

export function renderNotes({ doses, symptomLogs }: MonthlyReport): Markup | null {
  const entries = [
    ...doses.map((dose) => ({
      ...dose,
      atMs: dose.takenAtMs,
      subject: `Dose, ${formatDose(dose.doseMg)}`,
    })),
    ...symptomLogs.map((log) => ({
      ...log,
      subject: `${SYMPTOM_LABELS[log.symptom]}, ${formatSeverity(log.severity).toLowerCase()}`,
    })),
  ];
  const rows = entries
    .filter(({ note }) => note)
    .sort((first, second) => first.atMs - second.atMs)
    .map(
      ({ localDate, subject, note }) =>
        html`<tr>
          <td class="nowrap">${formatLocalDate(localDate)}</td>
          <td class="nowrap muted">${subject}</td>
          <td class="note">${note}</td>
        </tr>`,
    );
  if (rows.length === 0) return null;
  return html`<section class="notes">
    <h2>Notes <small>In the member’s words</small></h2>
    <table>
      ${rows}
    </table>
  </section>`;
}
