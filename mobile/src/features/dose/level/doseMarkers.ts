import { formatDose, type LevelSeries, type SeriesDose } from '@evenweek/domain';

import { selectSpacedItems } from '@/design/charts/selectSpacedItems';

export interface DoseMarker {
  dose: SeriesDose;
  series: LevelSeries;
  x: number;
  /** True when the amount or the medicine differs from that of the previous dose. */
  isChange: boolean;
}

export interface DosePill extends DoseMarker {
  label: string;
  width: number;
}

const PILL_CHARACTER_WIDTH = 5;
const PILL_PADDING = 18;
const PILL_GAP = 2;

/** Returns a marker for every dose of every series, in ascending time order. */
export function listDoseMarkers(
  allSeries: readonly LevelSeries[],
  getX: (atMs: number) => number,
): DoseMarker[] {
  return allSeries
    .flatMap((series) => series.doses.map((dose) => ({ dose, series, x: getX(dose.takenAtMs) })))
    .sort((first, second) => first.x - second.x)
    .map((marker, index, markers) => {
      const previous = markers[index - 1] ?? marker;
      const isChange =
        previous.series !== marker.series || previous.dose.doseMg !== marker.dose.doseMg;
      return { ...marker, isChange };
    });
}

/** Returns the marker nearest to `x`, or undefined if none is within `maximumDistance`. */
export function findNearestMarker(
  markers: readonly DoseMarker[],
  x: number,
  maximumDistance: number,
): DoseMarker | undefined {
  const getDistance = (marker: DoseMarker): number => Math.abs(marker.x - x);
  return markers
    .filter((marker) => getDistance(marker) <= maximumDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function selectPills(
  markers: readonly DoseMarker[],
  formatLabel: (doseMg: number) => string,
): DosePill[] {
  const pills = markers.map((marker) => {
    const label = formatLabel(marker.dose.doseMg);
    const width = label.length * PILL_CHARACTER_WIDTH + PILL_PADDING;
    return { ...marker, label, width };
  });
  const maximumWidth = pills.reduce((maximum, { width }) => Math.max(maximum, width), 0);
  return selectSpacedItems(pills, maximumWidth + PILL_GAP);
}

/**
 * Returns pills that do not overlap. Changes take precedence, then the newest logs, then projected
 * doses. Labels drop their unit when that lets most doses keep a pill and the unit would not.
 */
export function layoutDosePills(markers: readonly DoseMarker[]): DosePill[] {
  const logs = markers.filter(({ dose }) => dose.id !== null).reverse();
  const projections = markers.filter(({ dose }) => dose.id === null);
  const byPriority = [...logs, ...projections].sort(
    (first, second) => Number(second.isChange) - Number(first.isChange),
  );
  const fullPills = selectPills(byPriority, formatDose);
  const shortPills = selectPills(byPriority, String);
  const isShortBetter =
    shortPills.length > fullPills.length && shortPills.length >= markers.length * 0.8;
  return isShortBetter ? shortPills : fullPills;
}
