import { createSave, type Units } from '@evenweek/domain';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { useLocalValue, writeLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import { Card, Field, Screen, SegmentedControl, type Appearance, type Option } from '@/design';
import { APPEARANCE } from '@/features/account/appearance';
import { useProfile } from '@/features/profile/queries';
import {
  LENGTH_UNIT_OPTIONS,
  VOLUME_UNIT_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
} from '@/features/profile/unitOptions';

import { CardHeading } from './CardHeading';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplayScreen(): ReactNode {
  const store = useStore();
  const profile = useProfile();
  const appearance = useLocalValue(APPEARANCE) ?? APPEARANCE.defaultValue;
  const saveUnits = (units: Partial<Units>): Promise<unknown> =>
    store.writeRecords([createSave('profile', { ...profile, ...units })]);

  return (
    <Screen title="Units and appearance">
      <Card>
        <CardHeading icon={Ruler} title="Units" subtitle="They apply to your history too." />
        <Field label="Weight">
          <SegmentedControl
            accessibilityLabel="Weight"
            options={WEIGHT_UNIT_OPTIONS}
            value={profile.weightUnit}
            onChange={(weightUnit) => saveUnits({ weightUnit })}
          />
        </Field>
        <Field label="Height and waist">
          <SegmentedControl
            accessibilityLabel="Height and waist"
            options={LENGTH_UNIT_OPTIONS}
            value={profile.lengthUnit}
            onChange={(lengthUnit) => saveUnits({ lengthUnit })}
          />
        </Field>
        <Field label="Water" hint="With fl oz, recipes and groceries use ounces, pounds and °F.">
          <SegmentedControl
            accessibilityLabel="Water"
            options={VOLUME_UNIT_OPTIONS}
            value={profile.volumeUnit}
            onChange={(volumeUnit) => saveUnits({ volumeUnit })}
          />
        </Field>
      </Card>
      <Card>
        <CardHeading
          icon={SunMoon}
          tone="gentle"
          title="Appearance"
          subtitle="Automatic follows your phone."
        />
        <SegmentedControl
          accessibilityLabel="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => writeLocalValue(store, APPEARANCE, value)}
        />
      </Card>
    </Screen>
  );
}
