import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { FieldError, ListCard, ListRow, OptionTile } from '@/design';

import type { StepProps } from './stepProps';

const STATEMENTS = [
  {
    icon: HeartPulse,
    title: 'A wellness tool',
    subtitle: 'Evenweek doesn’t diagnose or treat, and isn’t affiliated with any medicine maker.',
  },
  {
    icon: Stethoscope,
    title: 'Doses are for your prescriber',
    subtitle:
      'We never recommend a dose. If you feel seriously unwell, get medical help straight away.',
  },
  {
    icon: Sparkles,
    title: 'Nora is an AI',
    subtitle: 'She can be wrong. Medicine levels and nutrition figures are estimates.',
  },
  {
    icon: Lock,
    title: 'Your data is yours',
    subtitle: 'We don’t sell it, share it with advertisers or train models on your messages.',
  },
];

export function DisclaimerStep({ form: { values, errors, setValues } }: StepProps): ReactNode {
  return (
    <>
      <ListCard>
        {STATEMENTS.map((statement) => (
          <ListRow key={statement.title} {...statement} />
        ))}
      </ListCard>
      <OptionTile
        role="checkbox"
        title="I understand and accept this"
        isSelected={values.hasAcceptedDisclaimer}
        onPress={() => setValues({ hasAcceptedDisclaimer: !values.hasAcceptedDisclaimer })}
      />
      {errors.hasAcceptedDisclaimer ? <FieldError message={errors.hasAcceptedDisclaimer} /> : null}
    </>
  );
}
