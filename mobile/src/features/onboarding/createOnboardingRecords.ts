import {
  createSave,
  getInstantMs,
  matchDoseToSchedule,
  type LocalDate,
  type Medication,
  type Profile,
  type RecordWrite,
  type TargetOverrides,
} from '@evenweek/domain';
import { randomUUID } from 'expo-crypto';

import { createMedication } from '@/features/medication/createMedication';
import type { Moment } from '@/services/clock';

import type { OnboardingAnswers } from './parseOnboarding';

export function createProfile(
  { person, body, volumeUnit, limits }: OnboardingAnswers,
  { nowMs, timeZone }: Moment,
  region: string | null,
): Profile {
  return {
    id: 'profile',
    ...person,
    ...body,
    volumeUnit,
    isPregnantOrBreastfeeding: false,
    hasProteinLimit: limits.proteinG !== null,
    hasFluidLimit: limits.waterMl !== null,
    timeZone,
    region,
    disclaimerAcceptedAtMs: nowMs,
  };
}

export function createTargetOverrides({ limits }: OnboardingAnswers): TargetOverrides {
  return { id: 'targetOverrides', ...limits, fibreG: null };
}

/** Only the date of the last dose is asked, so it is logged at the usual time and with no site. */
function createLastDose(
  medication: Medication,
  localDate: LocalDate,
  { nowMs, timeZone }: Moment,
): RecordWrite {
  const usualTimeMs = getInstantMs(localDate, medication.doseTime, timeZone);
  const { scheduledDate } = matchDoseToSchedule(medication, [], usualTimeMs, timeZone);
  return createSave('doseLog', {
    id: randomUUID(),
    medicationId: medication.id,
    takenAtMs: Math.min(usualTimeMs, nowMs),
    localDate,
    scheduledDate,
    doseMg: medication.initialDoseMg,
    site: null,
    note: null,
    source: 'app',
  });
}

export function createOnboardingRecords(
  answers: OnboardingAnswers,
  moment: Moment,
  region: string | null,
): RecordWrite[] {
  const medication = createMedication({ ...answers, id: randomUUID(), nowMs: moment.nowMs });
  return [
    createSave('profile', createProfile(answers, moment, region)),
    createSave('preferences', { id: 'preferences', ...answers.foodPreferences }),
    createSave('targetOverrides', createTargetOverrides(answers)),
    createSave('measurement', {
      id: randomUUID(),
      localDate: moment.today,
      createdAtMs: moment.nowMs,
      type: 'weight_kg',
      value: answers.weightKg,
    }),
    createSave('medication', medication),
    ...answers.titrationSteps.map((step) =>
      createSave('titrationStep', { id: randomUUID(), medicationId: medication.id, ...step }),
    ),
    ...(answers.lastDoseDate ? [createLastDose(medication, answers.lastDoseDate, moment)] : []),
  ];
}
