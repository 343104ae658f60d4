import { createSave } from '@evenweek/domain';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { Button, Column, Screen, useDiscardGuard } from '@/design';
import { useParsedForm } from '@/features/forms/useParsedForm';
import { PersonFields } from '@/features/profile/PersonFields';
import { HeightField, WeightField } from '@/features/profile/QuantityFields';
import { useProfile } from '@/features/profile/queries';
import { writeWithUndo } from '@/features/undo/undo';
import { useToday } from '@/services/clock';

import { convertProfileToValues, parseProfile } from './profileForm';

export function ProfileScreen(): ReactNode {
  const store = useStore();
  const profile = useProfile();
  const today = useToday();
  const form = useParsedForm(convertProfileToValues(profile), (values) =>
    parseProfile(values, profile, today),
  );
  const { values, errors, setValues } = form;
  const { discardSheet, closeScreen } = useDiscardGuard(form.isDirty);

  function saveProfile(): Promise<unknown> {
    return form.submit(async (parsedProfile) => {
      await writeWithUndo(store, [createSave('profile', parsedProfile)], 'Profile saved');
      closeScreen();
    });
  }

  return (
    <Screen title="Profile" footer={<Button label="Save" onPress={saveProfile} />}>
      <Column gap="xl">
        <PersonFields form={form} />
        <HeightField
          label="Height"
          unit={values.lengthUnit}
          value={values.height}
          error={errors.height}
          onChange={(height) => setValues({ height })}
        />
        <WeightField
          label="Goal weight"
          hint={
            profile.isPregnantOrBreastfeeding
              ? 'Paused while you’re pregnant or breastfeeding.'
              : 'Your suggested protein target follows this.'
          }
          unit={values.weightUnit}
          value={values.goalWeight}
          error={errors.goalWeight}
          onChange={(goalWeight) => setValues({ goalWeight })}
        />
      </Column>
      {discardSheet}
    </Screen>
  );
}
