import { z } from 'zod';

import { matchDoseToSchedule, summarizeDoses, type DoseHistory } from '../dose';
import { doseLogSchema, recordIdSchema, type DoseLog } from '../records';
import { getLocalDate, MINUTE_MS } from '../time';

/** Taps on external surfaces this close together are one dose. */
export const DOUBLE_TAP_WINDOW_MS = 2 * MINUTE_MS;

export const EXTERNAL_DOSE_SOURCES = ['widget', 'watch', 'voice', 'reminder'] as const;
export type ExternalDoseSource = (typeof EXTERNAL_DOSE_SOURCES)[number];

/** What a surface shows beside its button: the amount that a tap logs, and for whom. */
export const doseOfferSchema = doseLogSchema
  .pick({ medicationId: true, doseMg: true })
  .extend({ accountId: recordIdSchema });
export type DoseOffer = z.infer<typeof doseOfferSchema>;

/** A tap on a widget, watch, assistant or reminder. Its `id` becomes the id of the dose log. */
export const externalDoseSchema = doseOfferSchema.extend({
  id: recordIdSchema,
  takenAtMs: doseLogSchema.shape.takenAtMs,
  source: z.enum(EXTERNAL_DOSE_SOURCES),
});
export type ExternalDose = z.infer<typeof externalDoseSchema>;

/** The reason why a tap waits for the member instead of being logged. */
export type DoseDoubt =
  | { type: 'medicine' }
  | { type: 'duplicate'; duplicateOf: DoseLog }
  | { type: 'amount'; otherDoseMg: number }
  | { type: 'schedule' };

type DoseTap = Pick<ExternalDose, 'takenAtMs' | 'medicationId' | 'doseMg'>;

/** Returns null when `tap` can be logged as it is. Records made after the tap raise no doubt about its amount. */
export function findDoseDoubt(
  tap: DoseTap,
  history: DoseHistory,
  timeZone: string,
): DoseDoubt | null {
  const historyAtTap = {
    medications: history.medications.filter(
      ({ id, createdAtMs }) => id === tap.medicationId || createdAtMs <= tap.takenAtMs,
    ),
    titrationSteps: history.titrationSteps,
    doses: history.doses.filter(({ takenAtMs }) => takenAtMs <= tap.takenAtMs),
  };
  const summary = summarizeDoses(historyAtTap, tap.takenAtMs, timeZone);
  if (summary?.medication.id !== tap.medicationId) return { type: 'medicine' };
  const { medication, differingStep, currentDoseMg } = summary;
  if (medication.endDate !== null && medication.endDate <= getLocalDate(tap.takenAtMs, timeZone))
    return { type: 'medicine' };

  const medicationDoses = history.doses.filter(
    ({ medicationId }) => medicationId === medication.id,
  );
  const { duplicateOf, alternativeDate } = matchDoseToSchedule(
    medication,
    medicationDoses,
    tap.takenAtMs,
    timeZone,
  );
  if (duplicateOf) return { type: 'duplicate', duplicateOf };
  const otherDoseMg = [differingStep?.doseMg ?? currentDoseMg, currentDoseMg].find(
    (doseMg) => doseMg !== tap.doseMg,
  );
  if (otherDoseMg !== undefined) return { type: 'amount', otherDoseMg };
  return alternativeDate === null ? null : { type: 'schedule' };
}
