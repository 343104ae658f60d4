import type { DoseHistory } from '../dose';
import type { Medication } from '../records';
import { MINUTE_MS } from '../time';

/** From section 2.1 of the Rybelsus and Wegovy labels: food and drink follow 30 minutes or more later. */
export const TABLET_FASTING_MS = 30 * MINUTE_MS;

export function isSemaglutideTablet({
  ingredient,
  route,
}: Pick<Medication, 'ingredient' | 'route'>): boolean {
  return ingredient === 'semaglutide' && route === 'tablet';
}

/** Returns the instant of the latest logged semaglutide tablet, or null if there is none. */
export function findLastTabletAtMs({
  medications,
  doses,
}: Pick<DoseHistory, 'medications' | 'doses'>): number | null {
  const tabletIds = new Set(medications.filter(isSemaglutideTablet).map(({ id }) => id));
  const instantsMs = doses
    .filter((dose) => tabletIds.has(dose.medicationId))
    .map((dose) => dose.takenAtMs);
  return instantsMs.length > 0 ? Math.max(...instantsMs) : null;
}
