import {
  countDaysBetween,
  countPeriodDays,
  formatDose,
  formatNumber,
  getMeasurementUnit,
  listDates,
  type DatedValue,
  type DatePeriod,
  type LocalDate,
  type MonthlyReport,
} from '@evenweek/domain';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';

import { html, type Markup } from './markup';

// The charts share one horizontal scale, so a date lines up down the page.
const CHART_WIDTH = 530;
const PLOT_WIDTH = 498;
const AXIS_HEIGHT = 12;
const WEIGHT_PLOT_HEIGHT = 96;
const BAR_PLOT_HEIGHT = 46;
const BAR_LABEL_HEIGHT = 10;
const MAX_BAR_WIDTH = 20;
const MIN_LABELLED_BAND_WIDTH = 30;

function getDayWidth(period: DatePeriod): number {
  return PLOT_WIDTH / countPeriodDays(period);
}

function getDateX(period: DatePeriod, date: LocalDate): number {
  return (countDaysBetween(period.startDate, date) + 0.5) * getDayWidth(period);
}

function renderChart(
  label: string,
  period: DatePeriod,
  plotHeight: number,
  content: Markup,
): Markup {
  const dayLabels = listDates(period.startDate, countPeriodDays(period)).map(
    (date, index) =>
      html`<text x="${getDateX(period, date)}" y="${plotHeight + 10}" text-anchor="middle"
        >${index + 1}</text
      >`,
  );
  return html`<svg
    role="img"
    aria-label="${label}"
    viewBox="0 0 ${CHART_WIDTH} ${plotHeight + AXIS_HEIGHT}"
  >
    ${content}
    <path d="M0 ${plotHeight}H${PLOT_WIDTH}" stroke="#b7c7ca" stroke-width="0.5" />
    ${dayLabels}
  </svg>`;
}

function renderStepBands({ doseSteps, period }: MonthlyReport): Markup[] {
  const halfDayWidth = getDayWidth(period) / 2;
  return doseSteps.map((step, index) => {
    const x = getDateX(period, step.startDate) - halfDayWidth;
    const isOpenEnded = index === doseSteps.length - 1 && step.endDate === period.endDate;
    const width = (isOpenEnded ? PLOT_WIDTH : getDateX(period, step.endDate) - halfDayWidth) - x;
    return html`<rect
        x="${x}"
        width="${width}"
        height="${WEIGHT_PLOT_HEIGHT}"
        fill="${index % 2 === 0 ? '#eef8f9' : '#d9eff2'}"
      />
      ${width >= MIN_LABELLED_BAND_WIDTH && html`<text class="step" x="${x + 3}" y="${WEIGHT_PLOT_HEIGHT - 4}">${formatDose(step.doseMg)}</text>`}`;
  });
}

export function renderWeightChart(report: MonthlyReport): Markup {
  const { period, series, weightTrend, profile } = report;
  const { symbol, metricPerUnit } = getMeasurementUnit('weight_kg', profile);
  const values = [...series.weight_kg, ...weightTrend].map(({ value }) => value / metricPerUnit);
  const scale = scaleLinear(
    [Math.floor(Math.min(...values) - 0.2), Math.ceil(Math.max(...values) + 0.2)],
    [WEIGHT_PLOT_HEIGHT - 14, 5],
  );
  const getX = (point: DatedValue): number => getDateX(period, point.localDate);
  const getY = (point: DatedValue): number => scale(point.value / metricPerUnit);
  const gridLines = scale
    .ticks(3)
    .map(
      (tick) =>
        html`<path d="M0 ${scale(tick)}H${PLOT_WIDTH}" stroke="#c9d9dc" stroke-width="0.4" />
          <text x="${PLOT_WIDTH + 4}" y="${scale(tick) + 2.5}"
            >${formatNumber(tick, 1)} ${symbol}</text
          >`,
    );
  const content = html`${renderStepBands(report)} ${gridLines}
    <path
      d="${line(getX, getY).curve(curveMonotoneX)(weightTrend)}"
      fill="none"
      stroke="#0a7280"
      stroke-width="1.4"
    />
    ${series.weight_kg.map((point) => html`<circle cx="${getX(point)}" cy="${getY(point)}" r="1.9" fill="#fff" stroke="#0a7280" />`)}`;
  return renderChart('Weight by date', period, WEIGHT_PLOT_HEIGHT, content);
}

interface DailyBars {
  label: string;
  period: DatePeriod;
  days: readonly DatedValue[];
  color: string;
  target?: { value: number; label: string };
}

export function renderDailyBars({ label, period, days, color, target }: DailyBars): Markup {
  const maximum = Math.max(1, target?.value ?? 0, ...days.map((day) => day.value));
  const scale = scaleLinear([0, maximum], [BAR_PLOT_HEIGHT, BAR_LABEL_HEIGHT]);
  const barWidth = Math.min(MAX_BAR_WIDTH, 0.7 * getDayWidth(period));
  const bars = days.map(({ localDate, value }) => {
    const x = getDateX(period, localDate);
    // Above the target line, which would otherwise cross the digits.
    const labelY = scale(Math.max(value, target?.value ?? 0)) - 3;
    return html`<rect
        x="${x - barWidth / 2}"
        y="${scale(value)}"
        width="${barWidth}"
        height="${BAR_PLOT_HEIGHT - scale(value)}"
        rx="1.5"
        fill="${color}"
      />
      <text class="value" x="${x}" y="${labelY}" text-anchor="middle"
        >${formatNumber(value)}</text
      >`;
  });
  const targetLine =
    target &&
    html`<path
        d="M0 ${scale(target.value)}H${PLOT_WIDTH}"
        stroke="#0c2429"
        stroke-width="0.6"
        stroke-dasharray="2 2"
      />
      <text x="${PLOT_WIDTH + 4}" y="${scale(target.value) + 2.5}">${target.label}</text>`;
  return renderChart(label, period, BAR_PLOT_HEIGHT, html`${bars}${targetLine ?? null}`);
}
