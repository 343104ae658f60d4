import {
  formatNumber,
  formatVolume,
  ML_PER_FL_OZ,
  type Targets,
  type VolumeUnit,
} from '@evenweek/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, ProgressRing, Row, Text, type Tone } from '@/design';
import { useIntake, type Intake } from '@/features/intake/queries';
import { useProfile, useTargets } from '@/features/profile/queries';
import { useToday } from '@/services/clock';

const MAX_RING_SIZE = 92;

interface RingFigures {
  fraction: number;
  amount: string;
  target: string;
}

function getGramFigures(grams: number, targetGrams: number): RingFigures {
  return { fraction: grams / targetGrams, amount: formatNumber(grams), target: `${targetGrams} g` };
}

function getWaterFigures(ml: number, targetMl: number, unit: VolumeUnit): RingFigures {
  const fraction = ml / targetMl;
  if (unit === 'floz')
    return {
      fraction,
      amount: formatNumber(ml / ML_PER_FL_OZ),
      target: `${formatNumber(targetMl / ML_PER_FL_OZ)} oz`,
    };
  return { fraction, amount: formatNumber(ml / 1000, 2), target: formatVolume(targetMl, unit) };
}

function getFigures(
  intake: Intake,
  targets: Targets,
  unit: VolumeUnit,
): Record<'protein' | 'fibre' | 'water', RingFigures> {
  return {
    protein: getGramFigures(intake.proteinG, targets.proteinG),
    fibre: getGramFigures(intake.fibreG, targets.fibreG),
    water: getWaterFigures(intake.waterMl, targets.waterMl, unit),
  };
}

function IntakeRing({
  name,
  tone,
  figures,
}: {
  name: string;
  tone: Tone;
  figures?: RingFigures;
}): ReactNode {
  const size = Math.min(MAX_RING_SIZE, useWindowDimensions().width / 4);
  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={figures ? `${name}, ${figures.amount} of ${figures.target}` : name}
      style={styles.ring}
    >
      <ProgressRing fraction={figures?.fraction ?? 0} tone={tone} size={size}>
        {figures && (
          <>
            <Text variant="heading" isTabular maxFontSizeMultiplier={1.1} style={styles.amount}>
              {figures.amount}
            </Text>
            <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.1}>
              of {figures.target}
            </Text>
          </>
        )}
      </ProgressRing>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.6}>
        {name}
      </Text>
    </Column>
  );
}

export function IntakeRings(): ReactNode {
  const intake = useIntake(useToday());
  const targets = useTargets();
  const { volumeUnit } = useProfile();
  const figures = intake && targets && getFigures(intake, targets, volumeUnit);
  return (
    <Row gap="xs">
      <IntakeRing name="Protein" tone="protein" figures={figures?.protein} />
      <IntakeRing name="Fibre" tone="fibre" figures={figures?.fibre} />
      <IntakeRing name="Water" tone="water" figures={figures?.water} />
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, alignItems: 'center' },
  amount: { lineHeight: 24 },
});
