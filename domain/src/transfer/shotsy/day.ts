import type { ShotsyColumn, ShotsyField } from './columns';
import { MAX_NOTE_LENGTH } from '../../quantities';
import type { LocalDate } from '../../time';

/** One row of the file, with the means to report what cannot be imported from it. */
export interface ShotsyDay {
  date: LocalDate;
  timeZone: string;
  /** The instant given to entries that have no time: local noon, or now if that is earlier. */
  defaultAtMs: number;
  getColumn: (field: ShotsyField) => ShotsyColumn | undefined;
  /** Returns the trimmed cell, or the empty string for a missing column or a placeholder. */
  getCell: (column: ShotsyColumn | undefined) => string;
  reportSkipped: (reason: string) => void;
}

export function joinNotes(notes: readonly (string | null)[]): string | null {
  const note = notes.filter(Boolean).join('\n');
  if (note.length <= MAX_NOTE_LENGTH) return note || null;
  return `${note.slice(0, MAX_NOTE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
