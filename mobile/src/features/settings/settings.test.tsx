import { createSave, DEFAULT_TARGET_OVERRIDES } from '@evenweek/domain';
import { buildProfile } from '@evenweek/domain/test';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readLocalValue } from '@/db/localValues';
import { APPEARANCE } from '@/features/account/appearance';
import { readPreferences, readProfile, readTargetOverrides } from '@/features/profile/queries';

import { createFakeServices } from '../../../test/createFakeServices';
import { pressButton } from '../../../test/pressButton';
import { renderApp, type TestUser } from '../../../test/renderApp';

async function replaceText(user: TestUser, label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await user.clear(field);
  await user.type(field, text);
}

describe('targets', () => {
  test('saves the member’s own figures, and leaves an empty one computed', async () => {
    const { user, store } = await renderApp({ url: '/settings/targets' });

    await replaceText(user, 'Protein', '110');
    await replaceText(user, 'Water', '2,500');
    await pressButton(user, 'Save');

    await waitFor(async () =>
      expect(await readTargetOverrides(store.db)).toMatchObject({
        proteinG: 110,
        fibreG: null,
        waterMl: 2500,
      }),
    );
  });

  test.each([
    ['Protein', '251', '40 and 250 g'],
    ['Fibre', '9', '10 and 60 g'],
    ['Water', '5001', '1,000 and 5,000 ml'],
  ])('refuses a %s target of %s beside the field', async (label, text, range) => {
    const { user } = await renderApp({ url: '/settings/targets' });

    await replaceText(user, label, text);
    await pressButton(user, 'Save');

    expect(await screen.findByText(`Enter a number between ${range}.`)).toBeOnTheScreen();
  });

  test('a reset keeps a clinician’s limit', async () => {
    const records = [
      createSave('profile', buildProfile({ hasProteinLimit: true })),
      createSave('targetOverrides', { ...DEFAULT_TARGET_OVERRIDES, proteinG: 50, fibreG: 40 }),
    ];
    const { user, store } = await renderApp({ url: '/settings/targets', records });

    await pressButton(user, 'Reset to suggested');
    await pressButton(user, 'Save');

    await waitFor(async () =>
      expect(await readTargetOverrides(store.db)).toMatchObject({ proteinG: 50, fibreG: null }),
    );
  });

  test('a fluid limit becomes the water target', async () => {
    const { user, store } = await renderApp({ url: '/settings/targets' });

    fireEvent(await screen.findByLabelText('I have a fluid limit'), 'valueChange', true);
    await replaceText(user, 'Fluid a day', '1500');
    await pressButton(user, 'Save');
    await screen.findByText('Targets saved');

    expect([
      (await readProfile(store.db))?.hasFluidLimit,
      (await readTargetOverrides(store.db)).waterMl,
    ]).toEqual([true, 1500]);
  });
});

describe('profile', () => {
  test('changing the goal weight leaves the height unrounded', async () => {
    const records = [createSave('profile', buildProfile({ lengthUnit: 'in' }))];
    const { user, store } = await renderApp({ url: '/settings/profile', records });

    await replaceText(user, 'Goal weight', '72,5');
    await pressButton(user, 'Save');

    await waitFor(async () =>
      expect(await readProfile(store.db)).toMatchObject({ goalWeightKg: 72.5, heightCm: 168 }),
    );
  });

  test('pregnancy is saved only after the referral is confirmed', async () => {
    const { user, store } = await renderApp({ url: '/settings' });

    fireEvent(await screen.findByLabelText('Pregnant or breastfeeding'), 'valueChange', true);
    await screen.findByText(/tell your prescriber/);
    const profileBefore = await readProfile(store.db);
    await pressButton(user, 'Pause weight-loss targets');

    expect(profileBefore?.isPregnantOrBreastfeeding).toBe(false);
    expect((await readProfile(store.db))?.isPregnantOrBreastfeeding).toBe(true);
  });
});

test('an allergy is saved to the food preferences', async () => {
  const { user, store } = await renderApp({ url: '/settings/food' });

  await user.press(await screen.findByRole('checkbox', { name: 'Peanut' }));
  await pressButton(user, 'Save');

  await waitFor(async () =>
    expect((await readPreferences(store.db)).allergies).toEqual(['peanut']),
  );
});

test('a unit applies at once, and leaves stored values metric', async () => {
  const { user, store } = await renderApp({ url: '/settings/display' });

  await user.press(await screen.findByRole('radio', { name: 'lb' }));

  expect(await readProfile(store.db)).toMatchObject({ weightUnit: 'lb', goalWeightKg: 75 });
});

test('the appearance is stored on the device', async () => {
  const { user, store } = await renderApp({ url: '/settings/display' });

  await user.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(await readLocalValue(store.db, APPEARANCE)).toBe('dark');
});

describe('signing out', () => {
  test('says first that changes are unsent', async () => {
    const services = createFakeServices();
    services.setIsOnline(false);
    const { user } = await renderApp({ url: '/settings', services });

    await pressButton(user, 'Sign out');

    expect(await screen.findByText(/changes haven’t been sent/)).toBeOnTheScreen();
    expect(services.sqlite.listFileNames()).toHaveLength(1);
  });

  test('removes the local data and ends the server session', async () => {
    const { user, services } = await renderApp({ url: '/settings' });
    services.setRoute('POST /auth/sign-out', { status: 204 });

    await pressButton(user, 'Sign out');
    await pressButton(user, 'Yes, sign out');

    await waitFor(() =>
      expect(services.requests.map(({ route }) => route)).toContain('POST /auth/sign-out'),
    );
    expect(services.sqlite.listFileNames()).toEqual([]);
  });
});
