import {
  formatHeight,
  formatLocalDate,
  formatReportMonth,
  getIntervalDays,
  INGREDIENT_LABELS,
  type Medication,
  type MonthlyReport,
} from '@evenweek/domain';

import { html, type Markup } from './markup';
import { renderDoses, renderNotes, renderProtein, renderWeight } from './reportSections';
import { REPORT_STYLES } from './reportStyles';
import { listSummaryItems } from './reportSummary';
import { renderSevereSymptoms, renderSymptoms } from './reportSymptoms';
import { REPORT_DISCLAIMER } from './reportText';

function describeMedication(medication: Medication): string {
  const { name, ingredient, route, frequency } = medication;
  const schedule =
    frequency === 'interval' ? `every ${getIntervalDays(medication)} days` : frequency;
  const ingredientText =
    ingredient === 'other' ? '' : ` (${INGREDIENT_LABELS[ingredient].toLowerCase()})`;
  return `${name}${ingredientText}, ${route}, ${schedule}`;
}

function renderHeader(report: MonthlyReport, email: string | null): Markup {
  const { month, period, today, profile, medications } = report;
  const memberFacts = [
    email,
    profile.sex !== 'unspecified' && profile.sex,
    `born ${profile.birthYear}`,
    formatHeight(profile.heightCm, profile.lengthUnit),
    profile.isPregnantOrBreastfeeding && 'pregnant or breastfeeding',
  ];
  return html`<header>
    <div>
      <p class="brand">Evenweek monthly report</p>
      <h1>${formatReportMonth(month)}</h1>
    </div>
    <div>
      ${medications.map((medication) => html`<p><b>${describeMedication(medication)}</b></p>`)}
      <p>${memberFacts.filter(Boolean).join(' · ')}</p>
      <p class="muted">
        Covers ${formatLocalDate(period.startDate)} to ${formatLocalDate(period.endDate)} · made
        ${formatLocalDate(today, 'd MMM yyyy')}
      </p>
    </div>
  </header>`;
}

function renderSummary(report: MonthlyReport): Markup {
  const tiles = listSummaryItems(report).map(
    ({ label, figure, details }) =>
      html`<div>
        <p class="muted">${label}</p>
        <strong>${figure}</strong>
        ${details.map((detail) => html`<p>${detail}</p>`)}
      </div>`,
  );
  return html`<section class="summary">${tiles}</section>`;
}

/** Returns a self-contained document: it loads no font, script or image, so it renders offline. */
export function renderReportHtml(report: MonthlyReport, email: string | null): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Evenweek report, ${formatReportMonth(report.month)}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${renderHeader(report, email)} ${renderSummary(report)} ${renderSevereSymptoms(report)}
        ${renderDoses(report)} ${renderWeight(report)} ${renderProtein(report)}
        ${renderSymptoms(report)} ${renderNotes(report)}
        <footer>${REPORT_DISCLAIMER}</footer>
      </body>
    </html>`.source;
}
