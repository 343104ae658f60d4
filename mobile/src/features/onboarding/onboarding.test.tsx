import { createRevision, createSave } from '@evenweek/domain';
import { buildProfile } from '@evenweek/domain/test';
import { screen } from '@testing-library/react-native';

import { writeLocalValue } from '@/db/localValues';
import { measurements } from '@/db/tables/progress';
import { readTargets } from '@/features/profile/queries';

import { createInitialValues, ONBOARDING_DRAFT } from './onboardingDraft';
import { ONBOARDING_STEPS } from './onboardingSteps';
import { createFakeServices } from '../../../test/createFakeServices';
import { createMember, launchApp, renderApp } from '../../../test/renderApp';

const ANSWERS = {
  ...createInitialValues('DE', '2027-01-11'),
  productId: 'wegovy-injection',
  doseMg: '0.25',
  shotWeekday: 6,
  hasStarted: true,
  startDate: '2026-12-05',
  lastDoseDate: '2027-01-09',
  sex: 'female',
  birthYear: '1982',
  height: { major: '168', minor: '' },
  weight: { major: '90', minor: '' },
  goalWeight: { major: '75', minor: '' },
  hasAcceptedDisclaimer: true,
};

async function openStep(title, values = {}) {
  const member = await createMember({ isOnboarded: false, isPremium: false });
  const stepIndex = ONBOARDING_STEPS.findIndex((step) => step.title === title);
  await writeLocalValue(member.store, ONBOARDING_DRAFT, {
    stepIndex,
    values: { ...ANSWERS, ...values },
  });
  const user = await launchApp(member.services);
  await screen.findByRole('heading', { name: title });
  return {
    ...member,
    user,
    pressContinue: () => user.press(screen.getByRole('button', { name: 'Continue' })),
  };
}

async function finishOnboarding(user) {
  while (!screen.queryByRole('button', { name: 'Let’s go' }))
    await user.press(screen.getByRole('button', { name: 'Continue' }));
  await user.press(screen.getByRole('button', { name: 'Let’s go' }));
  await user.press(await screen.findByRole('button', { name: 'Not now' }));
}

test('a new device skips onboarding when the account has a profile', async () => {
  const services = createFakeServices();
  const change = {
    ...createSave('profile', buildProfile()),
    revision: createRevision(undefined, 1, '00000000'),
  };
  services.setRoute('GET /sync', { data: { changes: [change], cursor: 1, hasMore: false } });

  await renderApp({ services, isOnboarded: false });

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a new device does not start onboarding until it has pulled', async () => {
  const services = createFakeServices();
  services.setIsOnline(false);

  await renderApp({ services, isOnboarded: false });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('no strength is preselected', async () => {
  const { user } = await renderApp({ isOnboarded: false });

  await user.press(await screen.findByRole('radio', { name: 'Wegovy, Semaglutide' }));
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('');
});

test('a restart resumes at the same step with the typed text', async () => {
  const { user, services } = await openStep('A little about you', { birthYear: '' });
  await user.type(screen.getByLabelText('Year of birth'), '19');

  screen.unmount();
  await launchApp(services);

  expect(await screen.findByLabelText('Year of birth')).toHaveDisplayValue('19');
});

test('a draft whose planned start date has passed resumes at that question', async () => {
  const { services } = await openStep('Your daily targets', {
    hasStarted: false,
    startDate: '2027-01-11',
  });
  screen.unmount();
  jest.setSystemTime(Date.parse('2027-01-13T12:00Z'));

  await launchApp(services);

  expect(await screen.findByRole('heading', { name: 'Have you started?' })).toBeOnTheScreen();
});

test('a restart on the paywall returns to the paywall', async () => {
  const { user, services } = await openStep('Your daily targets');
  await user.press(screen.getByRole('button', { name: 'Let’s go' }));
  await screen.findByRole('button', { name: 'Not now' });

  screen.unmount();
  await launchApp(services);

  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

test('going back keeps the earlier answer', async () => {
  const { user } = await openStep('When do you take it?');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('0.25');
});

test.each([
  ['What’s your current dose?', { doseMg: '99999' }, /between 0.01 and 100 mg/],
  ['What’s your current dose?', { doseMg: '25' }, /Confirm the amount/],
  ['Have you started?', { lastDoseDate: '2099-01-01' }, /can’t be in the future/],
  ['A little about you', { birthYear: '2012' }, /for adults/],
  ['Height and weight', { weight: { major: '924', minor: '' } }, /between 30 and 400 kg/],
  ['Height and weight', { goalWeight: { major: '48', minor: '' } }, /Choose 53 kg or more/],
  ['Before you start', { hasAcceptedDisclaimer: false }, /Please accept/],
])('"%s" refuses %j with the reason', async (title, values, reason) => {
  const { pressContinue } = await openStep(title, values);

  await pressContinue();

  expect(await screen.findByRole('alert')).toHaveTextContent(reason);
});

test('a planned step above the highest strength is questioned', async () => {
  const { user } = await openStep('Any planned dose steps?');
  await user.press(screen.getByRole('button', { name: 'Add a step' }));

  await user.type(screen.getByLabelText('Dose'), '50');

  expect(screen.getByText('Is that right?')).toBeOnTheScreen();
});

test('a weight typed key by key with a comma is stored as a decimal', async () => {
  const { user, store } = await openStep('Height and weight', { weight: { major: '', minor: '' } });

  await user.type(screen.getByLabelText('Current weight'), '82,5');
  await finishOnboarding(user);

  expect(await store.db.select().from(measurements)).toMatchObject([{ value: 82.5 }]);
});

test('changing the unit converts the typed weight', async () => {
  const { user } = await openStep('Height and weight');

  await user.press(screen.getByRole('radio', { name: 'lb' }));

  expect(screen.getByLabelText('Current weight')).toHaveDisplayValue('198.4');
});

test('a clinician’s protein limit becomes the target', async () => {
  const { user, store } = await openStep('Your daily targets', {
    hasProteinLimit: true,
    proteinLimit: '55',
  });

  await finishOnboarding(user);

  expect((await readTargets(store.db, '2027-01-11')).proteinG).toBe(55);
});

test('a clinician’s limits can be below the range of a member’s own targets', async () => {
  const { user, store } = await openStep('Your daily targets', {
    hasProteinLimit: true,
    proteinLimit: '35',
    hasFluidLimit: true,
    fluidLimit: '750',
  });

  await finishOnboarding(user);

  expect(await readTargets(store.db, '2027-01-11')).toMatchObject({ proteinG: 35, waterMl: 750 });
});

test('the first Today counts from the last dose', async () => {
  const { user } = await openStep('Your daily targets');

  await finishOnboarding(user);

  expect(await screen.findByText('Day 2 since shot')).toBeOnTheScreen();
  expect(screen.getByText('Next shot in 5 days')).toBeOnTheScreen();
});
