import { MEASUREMENT_LABELS, MEASUREMENT_TYPES, type MeasurementType } from '@evenweek/domain';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';

import type { IconComponent } from '@/design';

interface MeasurementKind {
  icon: IconComponent;
  /** How to measure it consistently. */
  advice: string;
  /** The distance between the ruler's ticks, in the member's unit. */
  rulerStep: number;
  /** The metric value at which the ruler starts before the first entry. It is not prefilled. */
  rulerStartValue: number;
}

export const MEASUREMENT_KINDS: Record<MeasurementType, MeasurementKind> = {
  weight_kg: {
    icon: Weight,
    advice: 'Weigh at the same time of day for the truest trend.',
    rulerStep: 0.1,
    rulerStartValue: 90,
  },
  waist_cm: {
    icon: Ruler,
    advice: 'Measure midway between your lowest rib and your hip.',
    rulerStep: 0.5,
    rulerStartValue: 95,
  },
  strength_kg: {
    icon: Dumbbell,
    advice: 'Pick one lift, or your grip, and log the same one each time.',
    rulerStep: 0.5,
    rulerStartValue: 20,
  },
  steps: {
    icon: Footprints,
    advice: 'Enter the total for the day.',
    rulerStep: 100,
    rulerStartValue: 5000,
  },
};

export const MEASUREMENT_OPTIONS = MEASUREMENT_TYPES.map((value) => ({
  value,
  label: MEASUREMENT_LABELS[value],
}));

/** Reads the `type` parameter of a route. Anything unknown is weight. */
export function parseMeasurementType(parameter: string | undefined): MeasurementType {
  return MEASUREMENT_TYPES.find((type) => type === parameter) ?? 'weight_kg';
}
