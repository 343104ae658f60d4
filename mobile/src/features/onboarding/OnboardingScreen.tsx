import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { upsertLocalValue, writeLocalValue } from '@/db/localValues';
import { useStore } from '@/db/store';
import {
  BackButton,
  Button,
  Column,
  createThemedStyles,
  RADIUS,
  Screen,
  showUnexpectedError,
  SPACING,
  Text,
  useBackButton,
  WaveMark,
} from '@/design';
import { useSignOut } from '@/features/account/useSignOut';
import { getErrors, type FormResult } from '@/features/forms/formResult';
import { useParsedForm } from '@/features/forms/useParsedForm';
import { getCurrentMoment, useToday } from '@/services/clock';
import { useServices } from '@/services/services';

import { createOnboardingRecords } from './createOnboardingRecords';
import {
  createInitialValues,
  IS_PAYWALL_PENDING,
  ONBOARDING_DRAFT,
  type OnboardingDraft,
  type OnboardingValues,
} from './onboardingDraft';
import { ONBOARDING_STEPS, type OnboardingStep } from './onboardingSteps';
import { parseOnboarding } from './parseOnboarding';

function checkStep(
  step: OnboardingStep,
  values: OnboardingValues,
  today: string,
): FormResult<OnboardingValues, OnboardingValues> {
  const errors = getErrors(parseOnboarding(values, today));
  const stepErrors = step.fieldNames.flatMap((name) =>
    errors[name] ? [[name, errors[name]] as const] : [],
  );
  return stepErrors.length === 0
    ? { isValid: true, value: values }
    : { isValid: false, errors: Object.fromEntries(stepErrors) };
}

/** Moves `draft` back to its first invalid step: an answer such as a start date can expire. */
function rewindToInvalidStep(
  { stepIndex, values }: OnboardingDraft,
  today: string,
): OnboardingDraft {
  const invalidStepIndex = ONBOARDING_STEPS.slice(0, stepIndex).findIndex(
    (step) => !checkStep(step, values, today).isValid,
  );
  return { stepIndex: invalidStepIndex === -1 ? stepIndex : invalidStepIndex, values };
}

interface StepScreenProps {
  draft: OnboardingDraft;
  onNavigate: (draft: OnboardingDraft) => void;
  onFinish: (values: OnboardingValues) => Promise<void>;
}

function StepScreen({
  draft: { stepIndex, values },
  onNavigate,
  onFinish,
}: StepScreenProps): ReactNode {
  const styles = useStyles();
  const store = useStore();
  const today = useToday();
  const signOut = useSignOut();
  const step = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];
  const form = useParsedForm(values, (stepValues) => checkStep(step, stepValues, today));
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;
  const goBack = (): void => onNavigate({ stepIndex: stepIndex - 1, values: form.values });
  const goForward = (validValues: OnboardingValues): void =>
    onNavigate({ stepIndex: stepIndex + 1, values: validValues });

  useBackButton(stepIndex > 0, goBack);
  useEffect(() => {
    upsertLocalValue(store.db, ONBOARDING_DRAFT, { stepIndex, values: form.values }).catch(
      showUnexpectedError,
    );
  }, [store, stepIndex, form.values]);

  const header = (
    <>
      {stepIndex > 0 ? <BackButton onPress={goBack} /> : <WaveMark size={44} />}
      <View
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${ONBOARDING_STEPS.length}`}
        style={styles.track}
      >
        <View
          style={[
            styles.progress,
            { width: `${((stepIndex + 1) / ONBOARDING_STEPS.length) * 100}%` },
          ]}
        />
      </View>
      {stepIndex === 0 && <Button label="Sign out" variant="plain" isCompact onPress={signOut} />}
    </>
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isLastStep ? 'Let’s go' : 'Continue'}
          onPress={() => form.submit(isLastStep ? onFinish : goForward)}
        />
      }
    >
      <Column gap="sm" style={styles.introduction}>
        <Text role="heading" variant="title">
          {step.title}
        </Text>
        <Text color="textMuted">{step.description}</Text>
      </Column>
      <step.Fields form={form} />
    </Screen>
  );
}

export function OnboardingScreen({
  savedDraft,
}: {
  savedDraft: OnboardingDraft | null;
}): ReactNode {
  const store = useStore();
  const { locale } = useServices();
  const today = useToday();
  const [draft, setDraft] = useState(() =>
    savedDraft
      ? rewindToInvalidStep(savedDraft, today)
      : { stepIndex: 0, values: createInitialValues(locale.getRegion(), today) },
  );

  async function finishOnboarding(values: OnboardingValues): Promise<void> {
    const moment = getCurrentMoment(locale);
    const result = parseOnboarding(values, moment.today);
    if (!result.isValid) {
      setDraft(rewindToInvalidStep({ ...draft, values }, moment.today));
      return;
    }
    await writeLocalValue(store, IS_PAYWALL_PENDING, true);
    await store.writeRecords(createOnboardingRecords(result.value, moment, locale.getRegion()));
    await writeLocalValue(store, ONBOARDING_DRAFT, null);
  }

  return (
    <StepScreen
      key={draft.stepIndex}
      draft={draft}
      onNavigate={setDraft}
      onFinish={finishOnboarding}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  progress: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  introduction: { marginTop: SPACING.sm, marginBottom: SPACING.sm },
}));
