import { findDoseDoubt, type DoseOffer } from './externalDose';
import {
  describeDoseStatus,
  describeProtein,
  describeReceipt,
  SET_UP_TEXT,
  SIGNED_OUT_TEXT,
  STALE_TEXT,
  type SurfaceReceipt,
  type SurfaceText,
} from './surfaceText';
import { SITE_LABELS, summarizeDoses, type DoseHistory, type DoseSummary } from '../dose';
import { clamp, formatDose } from '../quantities';
import { addDaysToDate, DAY_MS, getInstantMs, getLocalDate, listDates } from '../time';

/** A snapshot describes this many days; after them it asks the member to open the app. */
const SNAPSHOT_DAY_COUNT = 15;

/** What every surface shows from `startsAtMs` until the next entry. An empty string hides its row. */
export interface SurfaceEntry extends SurfaceText {
  startsAtMs: number;
  site: string;
  protein: string;
  proteinFraction: number;
  isLogged: boolean;
  buttonLabel: string;
  /** Shown or spoken after a tap, until the app has read it. */
  receipt: SurfaceReceipt;
}

/**
 * Everything that a widget, the watch or Siri needs while the app is closed, as finished text. It holds
 * no null, which iOS user defaults cannot store. `SurfaceSnapshot.swift` decodes the same shape.
 */
export interface SurfaceSnapshot {
  /** Absent when no dose can be logged. */
  offer?: DoseOffer;
  /** In ascending order; the first starts at 0. */
  entries: [SurfaceEntry, ...SurfaceEntry[]];
}

export interface SurfaceSnapshotInput {
  accountId: string;
  history: DoseHistory;
  proteinTodayG: number;
  /** Null before onboarding. */
  proteinTargetG: number | null;
  hasPendingDose: boolean;
  nowMs: number;
  timeZone: string;
}

function createMessageSnapshot(text: SurfaceText): SurfaceSnapshot {
  const receipt = { ...text, speech: `${text.detail}.` };
  return {
    entries: [
      {
        ...text,
        startsAtMs: 0,
        site: '',
        protein: '',
        proteinFraction: 0,
        isLogged: false,
        buttonLabel: '',
        receipt,
      },
    ],
  };
}

export function createSignedOutSnapshot(): SurfaceSnapshot {
  return createMessageSnapshot(SIGNED_OUT_TEXT);
}

function buildEntry(
  input: SurfaceSnapshotInput,
  currentSummary: DoseSummary,
  atMs: number,
): SurfaceEntry {
  const { history, proteinTargetG, hasPendingDose, nowMs, timeZone } = input;
  const summary = summarizeDoses(history, atMs, timeZone) ?? currentSummary;
  const { medication, currentDoseMg, lastDose, nextSite } = summary;
  const date = getLocalDate(atMs, timeZone);
  const proteinG = date === getLocalDate(nowMs, timeZone) ? input.proteinTodayG : 0;
  const isLogged =
    lastDose?.medicationId === medication.id &&
    lastDose.localDate === date &&
    summary.nextDose?.state !== 'dueToday';
  const tap = { takenAtMs: atMs, medicationId: medication.id, doseMg: currentDoseMg };
  return {
    ...describeDoseStatus(summary, date, { isLogged, hasPendingDose }),
    startsAtMs: atMs,
    site: nextSite ? SITE_LABELS[nextSite] : '',
    protein: proteinTargetG ? describeProtein(proteinG, proteinTargetG) : '',
    proteinFraction: proteinTargetG ? clamp(proteinG / proteinTargetG, 0, 1) : 0,
    isLogged,
    buttonLabel: isLogged || hasPendingDose ? '' : `Log ${formatDose(currentDoseMg)}`,
    receipt: describeReceipt(summary, date, findDoseDoubt(tap, history, timeZone)),
  };
}

export function buildSurfaceSnapshot(input: SurfaceSnapshotInput): SurfaceSnapshot {
  const { accountId, history, nowMs, timeZone } = input;
  const summary = summarizeDoses(history, nowMs, timeZone);
  if (!summary || summary.medication.endDate !== null) return createMessageSnapshot(SET_UP_TEXT);

  const tomorrow = addDaysToDate(getLocalDate(nowMs, timeZone), 1);
  const midnightsMs = listDates(tomorrow, SNAPSHOT_DAY_COUNT).map((date) =>
    getInstantMs(date, '00:00', timeZone),
  );
  const staleAtMs = Math.max(...midnightsMs);
  // The receipt changes when a tap stops being a duplicate of the last dose.
  const duplicateEndMs = (summary.lastDose?.takenAtMs ?? 0) + DAY_MS;
  const laterEntries = [...midnightsMs, duplicateEndMs]
    .filter((atMs) => atMs > nowMs && atMs < staleAtMs)
    .sort((first, second) => first - second)
    .map((atMs) => buildEntry(input, summary, atMs));
  const staleEntry = {
    ...buildEntry(input, summary, staleAtMs),
    ...STALE_TEXT,
    site: '',
    protein: '',
    receipt: describeReceipt(summary, null, { type: 'schedule' }),
  };

  return {
    offer: { accountId, medicationId: summary.medication.id, doseMg: summary.currentDoseMg },
    entries: [{ ...buildEntry(input, summary, nowMs), startsAtMs: 0 }, ...laterEntries, staleEntry],
  };
}

export function findSurfaceEntry({ entries }: SurfaceSnapshot, atMs: number): SurfaceEntry {
  return entries.filter(({ startsAtMs }) => startsAtMs <= atMs).at(-1) ?? entries[0];
}
