import { html } from './markup';

/** In points. The same value is in the `@page` rule below. */
export const REPORT_MARGIN_PT = 32;

/** The document is printed, so it has one light palette and uses the system font. */
export const REPORT_STYLES = html`<style>
  @page {
    margin: 32pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      8.5pt/1.35 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    color: #0c2429;
    background: #fff;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    gap: 16pt;
    padding-bottom: 6pt;
    border-bottom: 1.5pt solid #0a7280;
  }
  header > :first-child {
    flex: none;
  }
  header > :last-child {
    text-align: right;
  }
  h1 {
    font-size: 19pt;
    line-height: 1.15;
  }
  h2 {
    font-size: 10.5pt;
    margin-bottom: 3pt;
    break-after: avoid;
  }
  h2 small {
    margin-left: 5pt;
    font-size: 8.5pt;
    font-weight: 400;
  }
  section {
    margin-top: 10pt;
    break-inside: avoid;
  }
  section.notes {
    break-inside: auto;
  }
  small,
  .muted,
  th,
  footer {
    color: #52666b;
  }
  .brand {
    color: #0a7280;
    font-weight: 700;
  }
  .summary,
  .columns {
    display: flex;
    gap: 7pt;
  }
  .columns {
    gap: 14pt;
    align-items: flex-start;
  }
  .summary > div,
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .summary > div {
    padding: 7pt 8pt;
    border-radius: 6pt;
    background: #f2f7f8;
  }
  .summary strong {
    display: block;
    font-size: 14pt;
    line-height: 1.25;
  }
  .alert {
    margin-top: 7pt;
    padding: 5pt 8pt;
    border-radius: 6pt;
    background: #fcf0d4;
    color: #5c3b00;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 1.6pt 6pt 1.6pt 0;
    border-bottom: 0.5pt solid #e0eaec;
    text-align: left;
    vertical-align: top;
  }
  th {
    font-weight: 400;
    font-size: 7.5pt;
  }
  tr {
    break-inside: avoid;
  }
  .columns table {
    font-size: 7.5pt;
  }
  .columns td {
    padding: 1pt 3pt 1pt 0;
  }
  .nowrap {
    white-space: nowrap;
  }
  .count {
    padding-left: 3pt;
    padding-right: 3pt;
    text-align: center;
    white-space: nowrap;
  }
  .total td {
    font-weight: 700;
  }
  .note {
    width: 100%;
    white-space: pre-wrap;
  }
  table + p {
    margin-top: 4pt;
  }
  .values {
    font-size: 7.5pt;
  }
  svg {
    display: block;
    width: 100%;
    margin-bottom: 4pt;
  }
  svg text {
    font-size: 7.5px;
    fill: #52666b;
  }
  svg text.value {
    fill: #0c2429;
  }
  svg text.step {
    fill: #0a7280;
    font-weight: 700;
  }
  footer {
    margin-top: 10pt;
    padding-top: 5pt;
    border-top: 0.5pt solid #e0eaec;
    font-size: 7.5pt;
    break-inside: avoid;
  }
</style>`;
