import type { ComponentType } from 'react';

import { AvoidanceFields, TasteFields } from '@/features/profile/FoodFields';
import { PersonFields } from '@/features/profile/PersonFields';

import type { OnboardingValues } from './onboardingDraft';
import { BodyStep } from './steps/BodyStep';
import { DisclaimerStep } from './steps/DisclaimerStep';
import { LimitsStep } from './steps/LimitsStep';
import { DoseStep, MedicineStep, ScheduleStep } from './steps/MedicineSteps';
import { StartStep } from './steps/StartStep';
import type { StepProps } from './steps/stepProps';
import { TargetsStep } from './steps/TargetsStep';
import { TitrationStep } from './steps/TitrationStep';

export interface OnboardingStep {
  title: string;
  description: string;
  Fields: ComponentType<StepProps>;
  /** An error in one of these keeps the member on this step. */
  fieldNames: readonly (keyof OnboardingValues)[];
}

export const ONBOARDING_STEPS: readonly [OnboardingStep, ...OnboardingStep[]] = [
  {
    title: 'Which medicine do you take?',
    description: 'Your meals and charts will follow its rhythm.',
    Fields: MedicineStep,
    fieldNames: ['productId', 'otherName'],
  },
  {
    title: 'What’s your current dose?',
    description: 'Enter it in milligrams, as your prescriber gave it to you.',
    Fields: DoseStep,
    fieldNames: ['doseMg', 'confirmedDoseMg'],
  },
  {
    title: 'When do you take it?',
    description: 'This sets your countdown. You can change it any time.',
    Fields: ScheduleStep,
    fieldNames: ['shotWeekday', 'intervalDays'],
  },
  {
    title: 'Have you started?',
    description: 'So that today is right from the first time you see it.',
    Fields: StartStep,
    fieldNames: ['hasStarted', 'startDate', 'lastDoseDate'],
  },
  {
    title: 'Any planned dose steps?',
    description:
      'Optional. If your prescriber gave you a plan, add it and we’ll show where you are. We never suggest a dose.',
    Fields: TitrationStep,
    fieldNames: ['titrationSteps'],
  },
  {
    title: 'A little about you',
    description: 'We use this only to work out your targets.',
    Fields: PersonFields,
    fieldNames: ['sex', 'birthYear'],
  },
  {
    title: 'Height and weight',
    description: 'Your goal sets your protein target.',
    Fields: BodyStep,
    fieldNames: ['height', 'weight', 'goalWeight'],
  },
  {
    title: 'Has a clinician set any limits?',
    description: 'Most people have none. If you do, their figures replace ours.',
    Fields: LimitsStep,
    fieldNames: ['proteinLimit', 'fluidLimit'],
  },
  {
    title: 'How do you like to eat?',
    description: 'Your meal plan starts from here.',
    Fields: TasteFields,
    fieldNames: [],
  },
  {
    title: 'Anything to leave out?',
    description: 'These stay out of your plan and Nora’s suggestions.',
    Fields: AvoidanceFields,
    fieldNames: ['allergies', 'dislikes'],
  },
  {
    title: 'Before you start',
    description: 'Four things to know.',
    Fields: DisclaimerStep,
    fieldNames: ['hasAcceptedDisclaimer'],
  },
  {
    title: 'Your daily targets',
    description: 'You can adjust protein, fibre and water in Settings.',
    Fields: TargetsStep,
    fieldNames: [],
  },
];
