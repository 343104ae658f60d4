import type { LengthUnit, VolumeUnit, WeightUnit } from '@evenweek/domain';

import type { Option } from '@/design';

export const WEIGHT_UNIT_OPTIONS: Option<WeightUnit>[] = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
  { value: 'st', label: 'stone' },
];
export const LENGTH_UNIT_OPTIONS: Option<LengthUnit>[] = [
  { value: 'cm', label: 'cm' },
  { value: 'in', label: 'ft and in' },
];
export const VOLUME_UNIT_OPTIONS: Option<VolumeUnit>[] = [
  { value: 'ml', label: 'ml' },
  { value: 'floz', label: 'fl oz' },
];

export const VOLUME_UNIT_LABELS: Record<VolumeUnit, string> = { ml: 'ml', floz: 'fl oz' };
