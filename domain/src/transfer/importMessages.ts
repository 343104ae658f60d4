const MAX_QUOTED_LENGTH = 40;

function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}

/** Why a whole file was refused. */
export const IMPORT_FAILURES = {
  tooLarge: 'This file is larger than 20 MB, which is the most Evenweek can import.',
  tooManyRows: 'This file has more rows than Evenweek can import at once. Split it and try again.',
  empty: 'This file is empty.',
  encoding:
    'This file isn’t plain UTF-8 text. If it’s a spreadsheet, save it as “CSV UTF-8” and try again.',
  damagedJson: 'This file is damaged or incomplete. Export it again and try the new copy.',
  newerVersion: 'This file comes from a newer Evenweek. Update the app and try again.',
  unknownFormat:
    'This doesn’t look like an Evenweek or Shotsy export. A Shotsy file has columns called Date and Shot.',
  describeBrokenQuote: (rowNumber: number): string =>
    `Row ${rowNumber} has a quotation mark that isn’t closed properly, so the rows after it can’t be trusted.`,
  describeRepeatedColumn: (header: string): string =>
    `More than one column holds ${quoteCell(header)}. Keep one of them and try again.`,
};

/** Why one entry was left out. */
export const SKIP_REASONS = {
  extraCells: 'It has more cells than the header, so its columns can’t be matched.',
  missingDate: 'It has no date.',
  futureDate: 'Its date is in the future.',
  notTaken: 'The shot is marked as not taken.',
  repeatedShot: 'The same shot is listed twice.',
  repeatedEntry: 'The same entry appears earlier in the file.',
  unmatchedShotCells:
    'It has several shots, and their times, sites or “Taken” marks don’t line up.',
  detachedNote: 'The day’s note has no shot or symptom to go with.',
  missingMedication: 'Its medicine isn’t in the file or in your account.',
  describeUnknownType: (name: string): string =>
    `${quoteCell(name)} isn’t a kind of entry we know.`,
  describeInvalidRecord: (issues: string): string =>
    `A value isn’t valid (${issues.slice(0, 160)}).`,
  describeDate: (cell: string): string => `${quoteCell(cell)} isn’t a date we can read.`,
  describeTime: (cell: string): string => `${quoteCell(cell)} isn’t a time we can read.`,
  describeTaken: (cell: string): string => `“Taken” says ${quoteCell(cell)}, not Yes or No.`,
  describeShot: (cell: string): string =>
    `${quoteCell(cell)} isn’t a medicine with an amount between 0.01 and 100 mg.`,
  describeValue: (header: string, cell: string): string =>
    `${quoteCell(cell)} under ${quoteCell(header)} is unreadable or out of range.`,
};
