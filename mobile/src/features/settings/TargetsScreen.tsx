import {
  computeTargets,
  convertVolumeToText,
  createSave,
  formatNumber,
  RANGES,
  type TargetOverrides,
  type Targets,
} from '@evenweek/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { useStore } from '@/db/store';
import { useLocalQuery } from '@/db/useLocalQuery';
import {
  Button,
  Card,
  NumberField,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
  useDiscardGuard,
} from '@/design';
import { useParsedForm } from '@/features/forms/useParsedForm';
import { LimitFields } from '@/features/profile/LimitFields';
import {
  readLatestWeightKg,
  readTargetOverrides,
  TARGET_TOPICS,
  useProfile,
} from '@/features/profile/queries';
import { VOLUME_UNIT_LABELS } from '@/features/profile/unitOptions';
import { writeWithUndo } from '@/features/undo/undo';
import { useToday } from '@/services/clock';

import { convertTargetsToValues, parseTargets } from './targetsForm';

const TITLE = 'Daily targets';

function formatHint(
  suggested: string | number,
  minimum: number,
  maximum: number,
  unit: string,
): string {
  return `Suggested: ${suggested} ${unit}. Choose ${formatNumber(minimum)} to ${formatNumber(maximum)}.`;
}

function TargetsForm({
  overrides,
  suggested,
}: {
  overrides: TargetOverrides;
  suggested: Targets;
}): ReactNode {
  const store = useStore();
  const profile = useProfile();
  const { volumeUnit } = profile;
  const form = useParsedForm(convertTargetsToValues(profile, overrides), (values) =>
    parseTargets(values, volumeUnit),
  );
  const { values, errors, setValues } = form;
  const { discardSheet, closeScreen } = useDiscardGuard(form.isDirty);
  const { proteinTargetG, fibreTargetG, waterTargetMl } = RANGES;
  const convertVolume = (volumeMl: number): number =>
    Math.round(Number(convertVolumeToText(volumeMl, volumeUnit)));

  function saveTargets(): Promise<unknown> {
    return form.submit(async (parsedOverrides) => {
      const { hasProteinLimit, hasFluidLimit } = values;
      await writeWithUndo(
        store,
        [
          createSave('targetOverrides', parsedOverrides),
          createSave('profile', { ...profile, hasProteinLimit, hasFluidLimit }),
        ],
        'Targets saved',
      );
      closeScreen();
    });
  }

  return (
    <Screen title={TITLE} footer={<Button label="Save" onPress={saveTargets} />}>
      <Text color="textMuted">
        Leave a target empty and it follows our suggestion. Your meal plan aims for{' '}
        {formatNumber(suggested.kcal)} kcal on a standard day.
      </Text>
      <Card>
        {!values.hasProteinLimit && (
          <NumberField
            label="Protein"
            isInteger
            suffix="g"
            placeholder={String(suggested.proteinG)}
            hint={formatHint(
              suggested.proteinG,
              proteinTargetG.minimum,
              proteinTargetG.maximum,
              'g',
            )}
            value={values.protein}
            error={errors.protein}
            onChangeText={(protein) => setValues({ protein })}
          />
        )}
        <NumberField
          label="Fibre"
          isInteger
          suffix="g"
          placeholder={String(suggested.fibreG)}
          hint={formatHint(suggested.fibreG, fibreTargetG.minimum, fibreTargetG.maximum, 'g')}
          value={values.fibre}
          error={errors.fibre}
          onChangeText={(fibre) => setValues({ fibre })}
        />
        {!values.hasFluidLimit && (
          <NumberField
            label="Water"
            suffix={VOLUME_UNIT_LABELS[volumeUnit]}
            placeholder={String(convertVolume(suggested.waterMl))}
            hint={formatHint(
              formatNumber(convertVolume(suggested.waterMl)),
              convertVolume(waterTargetMl.minimum),
              convertVolume(waterTargetMl.maximum),
              VOLUME_UNIT_LABELS[volumeUnit],
            )}
            value={values.water}
            error={errors.water}
            onChangeText={(water) => setValues({ water })}
          />
        )}
        <Button
          label="Reset to suggested"
          variant="soft"
          icon={RotateCcw}
          isDisabled={!(values.protein || values.fibre || values.water)}
          onPress={() => setValues({ protein: '', fibre: '', water: '' })}
        />
      </Card>
      <SectionHeader title="Limits from a clinician" />
      <LimitFields form={form} volumeUnit={volumeUnit} />
      {discardSheet}
    </Screen>
  );
}

export function TargetsScreen(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const inputs = useLocalQuery({
    key: ['targetInputs'],
    topics: TARGET_TOPICS,
    read: async (db) => ({
      overrides: await readTargetOverrides(db),
      weightKg: await readLatestWeightKg(db),
    }),
  });
  if (inputs)
    return (
      <TargetsForm
        overrides={inputs.overrides}
        suggested={computeTargets({ profile, weightKg: inputs.weightKg, today })}
      />
    );
  return (
    <Screen title={TITLE}>
      <Skeleton height={420} />
    </Screen>
  );
}
