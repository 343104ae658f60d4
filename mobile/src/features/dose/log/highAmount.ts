import { formatDose, getHighestStrengthMg, type Medication } from '@evenweek/domain';

/** Returns the question to ask when `doseMg` exceeds the medicine's highest strength, or else null. */
export function describeHighAmount(medication: Medication, doseMg: number): string | null {
  const highestMg = getHighestStrengthMg(medication);
  if (highestMg === null || doseMg <= highestMg) return null;
  return `${formatDose(doseMg)} is more than the highest strength we know for ${medication.name}, ${formatDose(highestMg)}. Check that the figure is in mg, not units or clicks.`;
}
