import {
  countDaysBetween,
  findLastIndexAtMost,
  formatDose,
  formatNumber,
  getDoseNoun,
  getLevelPercent,
  getLocalDate,
  SYMPTOM_LABELS,
  type LevelModel,
  type LocalDate,
} from '@evenweek/domain';

import { formatShortDate } from '../doseText';
import type { DoseMarker } from './doseMarkers';
import type { ChartLogs } from './queries';

export interface ReadingSource {
  model: LevelModel;
  markers: readonly DoseMarker[];
  /** The time of each of `markers`. */
  doseTimesMs: readonly number[];
  logs: ChartLogs;
  timeZone: string;
}

export interface LevelReading {
  title: string;
  detail: string;
  /** The log taken on that date, at or before that moment. */
  doseId: string | null;
}

function describeDay({ dose, series }: DoseMarker, date: LocalDate): string {
  const dayCount = countDaysBetween(dose.localDate, date);
  return dayCount > 0 ? `day ${dayCount}` : `${getDoseNoun(series.medication.route)} day`;
}

function describeLogs({ symptoms, protein }: ChartLogs, date: LocalDate): string[] {
  const labels = symptoms
    .filter(({ localDate }) => localDate === date)
    .map(({ symptom }) => SYMPTOM_LABELS[symptom]);
  const proteinG = protein.find(({ localDate }) => localDate === date)?.proteinG;
  return [
    [...new Set(labels)].join(', '),
    proteinG === undefined ? '' : `${formatNumber(proteinG)} g protein`,
  ];
}

/** Describes the moment `atMs`. Its percentage is that of the medicine taken most recently before it. */
export function describeMoment(
  { model, markers, doseTimesMs, logs, timeZone }: ReadingSource,
  atMs: number,
): LevelReading {
  const date = getLocalDate(atMs, timeZone);
  const dateText = formatShortDate(date, getLocalDate(model.nowMs, timeZone), 'EEE d MMM');
  const marker = markers[findLastIndexAtMost(doseTimesMs, atMs)];
  const dose = marker?.dose.localDate === date ? marker.dose : null;
  const seriesLevels = model.series
    .map((series) => ({ name: series.medication.name, percent: getLevelPercent(series, atMs) }))
    .filter(({ percent }) => percent > 0)
    .map(({ name, percent }) => `${name} ${percent}%`);
  const details = [
    dose ? `${formatDose(dose.doseMg)} ${dose.id ? 'logged' : 'scheduled'}` : '',
    ...describeLogs(logs, date),
    ...(model.series.length > 1 ? seriesLevels : []),
  ];
  return {
    title: marker
      ? `${dateText} · ${getLevelPercent(marker.series, atMs)}% · ${describeDay(marker, date)}`
      : `${dateText} · no dose yet`,
    detail: details.filter(Boolean).join(' · '),
    doseId: dose?.id ?? null,
  };
}
