import { captureScreen } from '../support/captureScreen';
import { askNora } from '../support/coach';
import { expect, test } from '../support/fixtures';
import { preparePreview } from '../support/members';
import { chooseOption, completeOnboarding, fillField } from '../support/onboarding';

// Two members' first five weeks, from Monday 7 December 2026, entered through the screens.

function pressButton(page, name) {
  return page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .first()
    .click();
}

/** Moves the clock, and returns the app to the foreground. */
async function resumeAt(page, dateTime) {
  await page.clock.setSystemTime(`${dateTime}Z`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

async function logWeight(page, text) {
  await pressButton(page, 'Log something');
  await pressButton(page, 'Measurement');
  await fillField(page, 'Weight', text);
  await pressButton(page, 'Save weight');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('five weeks of a free weekly injector who uses pounds', async ({
    page,
    context,
    browser,
    openApp,
  }) => {
    const member = await openApp({ history: 'none', isPremium: false, now: '2026-12-07T08:00Z' });
    await completeOnboarding(page, {
      answers: {
        async body() {
          await fillField(page, 'Height, feet', '5');
          await fillField(page, 'Height, inches', '6');
          await fillField(page, 'Current weight', '233');
          await fillField(page, 'Goal weight', '165');
        },
      },
    });
    await pressButton(page, 'Not now');

    await test.step('week 1: the first dose and a gentle day', async () => {
      await pressButton(page, 'Log dose');
      await expect(page.getByText('Next shot in 7 days')).toBeVisible();
      await resumeAt(page, '2026-12-08T13:00');
      await expect(page.getByText('Day 1 since shot')).toBeVisible();
      await pressButton(page, 'Log nausea');
      await captureScreen(page, 'weeks-injector-day-1', { height: 1700 });
    });

    await test.step('week 2: shot day offline', async () => {
      await context.setOffline(true);
      await resumeAt(page, '2026-12-14T09:05');
      await pressButton(page, 'Log dose');
      await pressButton(page, 'Log 8 fl oz of water');
      await logWeight(page, '230.4');
      await expect(page.getByText(/^Offline · \d+ changes saved/)).toBeAttached();
      await context.setOffline(false);
      await expect(page.getByText('Everything is synced')).toBeAttached();
    });

    await test.step('week 3: a dose two days late', async () => {
      await resumeAt(page, '2026-12-23T19:00');
      await expect(page.getByText(/due since Monday/i)).toBeVisible();
      await captureScreen(page, 'weeks-injector-late');
      await pressButton(page, 'Log dose');
      await expect(page.getByText('Next shot in 5 days')).toBeVisible();
    });

    await test.step('week 4: a switch of medicine', async () => {
      await resumeAt(page, '2026-12-28T09:00');
      await pressButton(page, /Estimated level/);
      await pressButton(page, /^Switch medicine/);
      await chooseOption(page, 'Zepbound, Tirzepatide');
      await pressButton(page, 'Continue');
      await chooseOption(page, '2.5 mg');
      await chooseOption(page, 'Monday');
      await pressButton(page, 'Save medicine');
      await expect(page.getByRole('heading', { name: 'Your dose' })).toBeVisible();
      await pressButton(page, 'Back');
      await pressButton(page, 'Log dose');
      await expect(page.getByText('Zepbound 2.5 mg · Monday')).toBeVisible();
    });

    await test.step('week 5: a second device', async () => {
      await resumeAt(page, '2027-01-04T09:00');
      await pressButton(page, 'Log dose');
      await expect(page.getByText('Next shot in 7 days')).toBeVisible();
      await logWeight(page, '224');
      await expect(page.getByText('Everything is synced')).toBeAttached();

      const secondContext = await browser.newContext();
      await preparePreview(secondContext, member.apiUrl, member);
      await secondContext.clock.setSystemTime('2027-01-09T12:00Z');
      const secondPage = await secondContext.newPage();
      await secondPage.goto('/');
      await expect(secondPage.getByText('Full day')).toBeVisible();
      await secondPage.getByRole('tab', { name: 'Coach' }).click();
      await expect(await askNora(secondPage, 'What was my last weight?')).toContainText('224 lb');
      await secondPage.getByRole('tab', { name: 'Today' }).click();
      await pressButton(secondPage, /Estimated level/);
      await captureScreen(secondPage, 'weeks-injector-dose', { height: 1900 });
      await secondContext.close();
    });
  });
});

test('five weeks of a premium vegan on daily tablets who tracks her cycle', async ({
  page,
  openApp,
}) => {
  await openApp({ history: 'none', now: '2026-12-07T07:00Z' });
  await completeOnboarding(page, {
    answers: {
      medicine: () => chooseOption(page, 'Rybelsus, Semaglutide'),
      dose: () => chooseOption(page, '3 mg'),
      schedule: () => chooseOption(page, 'Daily'),
      async person() {
        await chooseOption(page, 'Female');
        await fillField(page, 'Year of birth', '1990');
        await page.getByRole('switch', { name: 'Track my cycle' }).click();
      },
      tastes: () => chooseOption(page, 'Vegan'),
      allergies: () => fillField(page, 'Dislikes', 'mushrooms'),
    },
  });
  await pressButton(page, 'Continue');

  for (let dayIndex = 0; dayIndex < 35; dayIndex += 1) {
    const date = new Date(Date.UTC(2026, 11, 7 + dayIndex)).toISOString().slice(0, 10);
    await resumeAt(page, `${date}T09:02`);
    if (dayIndex === 12) continue;
    await pressButton(page, 'Log dose');
    await expect(page.getByText('Next dose tomorrow')).toBeVisible();
    if (dayIndex >= 1 && dayIndex <= 3) await pressButton(page, 'Log nausea');
    if (dayIndex % 7 === 6) await logWeight(page, String(90 - dayIndex / 10));
    if (dayIndex === 3) {
      await expect(page.getByText('Gentle day')).toBeVisible();
      await captureScreen(page, 'weeks-tablets-gentle-day', { height: 1700 });
    }
    if (dayIndex === 15) {
      await pressButton(page, 'Log something');
      await pressButton(page, 'Period');
      await pressButton(page, 'Log a period');
      await pressButton(page, 'Save period');
      await pressButton(page, 'Back');
    }
  }

  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(page.getByText(/luteal/i).first()).toBeVisible();
  await captureScreen(page, 'weeks-tablets-plan', { height: 1200 });
  await page.getByRole('tab', { name: 'Progress' }).click();
  await captureScreen(page, 'weeks-tablets-progress', { height: 1500 });
  await page.getByRole('tab', { name: 'Today' }).click();
  await pressButton(page, /Estimated level/);
  await captureScreen(page, 'weeks-tablets-dose', { height: 1700 });
});
