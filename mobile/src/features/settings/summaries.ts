import {
  DIET_LABELS,
  formatCount,
  formatHeight,
  formatVolume,
  formatWeight,
  type Preferences,
  type Profile,
  type ReminderSettings,
  type Targets,
} from '@evenweek/domain';

import { hasActiveReminders } from '@/features/reminders/queries';
import type { NotificationPermission } from '@/services/notifications/types';

// The second line of each row in Settings.

export function summarizeProfile(profile: Profile): string {
  const goal = profile.isPregnantOrBreastfeeding
    ? 'paused'
    : formatWeight(profile.goalWeightKg, profile.weightUnit);
  return `${formatHeight(profile.heightCm, profile.lengthUnit)} · goal ${goal}`;
}

export function summarizeTargets(
  { proteinG, fibreG, waterMl }: Targets,
  { volumeUnit }: Profile,
): string {
  return `${proteinG} g protein · ${fibreG} g fibre · ${formatVolume(waterMl, volumeUnit)}`;
}

export function summarizePreferences({ diet, mealsPerDay, allergies }: Preferences): string {
  const parts = [
    diet !== 'any' && DIET_LABELS[diet],
    `${mealsPerDay} meals a day`,
    allergies.length > 0 && formatCount(allergies.length, 'allergy', 'allergies'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function summarizeReminders(
  settings: ReminderSettings,
  permission: NotificationPermission | undefined,
): string {
  if (!hasActiveReminders(settings)) return 'Off';
  if (permission && permission !== 'granted') return 'Notifications are off on this phone';
  const parts = [
    settings.isDoseReminderOn && 'Dose',
    settings.isTitrationReminderOn && 'Titration',
    settings.isWaterReminderOn && 'Water',
    settings.isWeighInReminderOn && 'Weigh-in',
  ];
  return parts.filter(Boolean).join(' · ');
}
