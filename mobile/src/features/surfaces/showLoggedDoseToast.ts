import type { ExternalDose } from '@evenweek/domain';

import { showToast } from '@/design';
import { openDose } from '@/features/dose/doseActions';

import { describeLoggedDose } from './externalDoseText';

export function showLoggedDoseToast(dose: ExternalDose): void {
  showToast({
    message: describeLoggedDose(dose),
    actions: [{ label: 'Edit', onPress: () => openDose(dose.id) }],
  });
}
