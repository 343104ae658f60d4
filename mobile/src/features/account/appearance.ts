import type { LocalValue } from '@/db/localValues';
import type { Appearance } from '@/design';

export const APPEARANCE: LocalValue<Appearance> = { key: 'appearance', defaultValue: 'system' };
