import { formatNumber, formatVolume, resolveTargets } from '@evenweek/domain';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import Flame from 'lucide-react-native/icons/flame';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';

import {
  Card,
  Column,
  Icon,
  ProgressRing,
  Row,
  Text,
  TONES,
  type IconComponent,
  type Tone,
} from '@/design';
import { useClock } from '@/services/clock';

import { createProfile, createTargetOverrides } from '../createOnboardingRecords';
import { parseOnboarding } from '../parseOnboarding';
import type { StepProps } from './stepProps';

const CLINICIAN_NOTE = 'The figure your clinician gave you.';

interface TargetCardProps {
  icon: IconComponent;
  tone: Tone;
  amount: string;
  name: string;
  note: string;
}

function TargetCard({ icon, tone, amount, name, note }: TargetCardProps): ReactNode {
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing fraction={1} tone={tone} size={60}>
          <Icon icon={icon} color={TONES[tone].color} size={24} />
        </ProgressRing>
        <Column isFlexible gap="xxs">
          <Text variant="heading">
            {amount} <Text color="textMuted">{name}</Text>
          </Text>
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function TargetsStep({ form: { values } }: StepProps): ReactNode {
  const moment = useClock().getSnapshot();
  const result = parseOnboarding(values, moment.today);
  if (!result.isValid) return null;
  const answers = result.value;
  const targets = resolveTargets(
    {
      profile: createProfile(answers, moment, null),
      weightKg: answers.weightKg,
      today: moment.today,
    },
    createTargetOverrides(answers),
  );
  return (
    <>
      <TargetCard
        icon={Egg}
        tone="protein"
        amount={`${targets.proteinG} g`}
        name="protein"
        note={
          values.hasProteinLimit
            ? CLINICIAN_NOTE
            : 'From your goal weight. It helps you keep muscle.'
        }
      />
      <TargetCard
        icon={Wheat}
        tone="fibre"
        amount={`${targets.fibreG} g`}
        name="fibre"
        note="Build up to it gradually, with plenty to drink."
      />
      <TargetCard
        icon={Droplet}
        tone="water"
        amount={formatVolume(targets.waterMl, answers.volumeUnit)}
        name="water"
        note={values.hasFluidLimit ? CLINICIAN_NOTE : 'From your current weight. All drinks count.'}
      />
      <TargetCard
        icon={Flame}
        tone="gentle"
        amount={formatNumber(targets.kcal)}
        name="kcal"
        note="Only used to size your meal plan."
      />
    </>
  );
}
