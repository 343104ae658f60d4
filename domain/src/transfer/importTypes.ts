import type { RecordWrite } from '../records';
import type { TypedRecord } from './typedRecord';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;

export type ImportSource = 'evenweek' | 'shotsy';
export type DateOrder = 'dayFirst' | 'monthFirst';

/** The member's answers about what the file leaves ambiguous. */
export interface ImportAnswers {
  dateOrder?: DateOrder;
  weightUnit?: 'kg' | 'lb' | 'st';
  waterUnit?: 'ml' | 'floz' | 'l';
}

export interface ImportQuestion {
  key: keyof ImportAnswers;
  /** A cell of the file that shows the ambiguity. */
  sample: string;
}

export interface ImportContext {
  existingRecords: readonly TypedRecord[];
  answers: ImportAnswers;
  nowMs: number;
  timeZone: string;
}

/** Both fields are shown to the member. */
export interface SkippedEntry {
  location: string;
  reason: string;
}

export interface FileContents {
  source: ImportSource;
  records: TypedRecord[];
  skippedEntries: SkippedEntry[];
  /** Headers of columns that hold data which has no equivalent. */
  ignoredColumns: string[];
}

export interface ImportPlan extends Omit<FileContents, 'records'> {
  additions: RecordWrite[];
  /** Moves the current medication's start date back to its first imported dose. */
  adjustments: RecordWrite[];
  /** Settings and plan days that differ from the member's own; the member chooses whether to apply them. */
  settingsChanges: RecordWrite[];
  /** The number of records that the account already has. */
  duplicateCount: number;
}

export type ImportInterruption =
  { status: 'failed'; message: string } | { status: 'question'; question: ImportQuestion };

export type ReadResult = ImportInterruption | { status: 'read'; contents: FileContents };
export type ImportAnalysis = ImportInterruption | { status: 'ready'; plan: ImportPlan };
