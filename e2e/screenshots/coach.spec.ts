import { createCoachMessage, createMemberMessage, createSave, DAY_MS } from '@evenweek/domain';
import { buildMealLog } from '@evenweek/domain/test';

import { captureScreen } from '../support/captureScreen';
import { askNora, sendToNora } from '../support/coach';
import { expect, test } from '../support/fixtures';

test('coach answers', async ({ page, openApp }) => {
  const meals = [1, 2, 3].map((dayCount) =>
    createSave(
      'mealLog',
      buildMealLog({ eatenAtMs: Date.now() - dayCount * DAY_MS, proteinG: 68 }),
    ),
  );
  await openApp({ path: '/coach', records: meals });
  await expect(page.getByTestId('coach-reply')).toContainText('averaged');
  await captureScreen(page, 'coach-nudge');
  await askNora(page, 'Am I going to lose muscle?');
  await captureScreen(page, 'coach-answer');
  await page.getByRole('button', { name: /^Source: SURMOUNT-1/ }).click();
  await captureScreen(page, 'coach-source');
  await page.getByRole('button', { name: 'Close' }).click();
  await askNora(page, "I'm allergic to peanuts. What can I order at a Thai place?");
  await expect(page.getByText('Saved to Memory')).toBeVisible();
  await captureScreen(page, 'coach-eating-out');
  await askNora(page, 'I just found out I am pregnant');
  await askNora(page, 'Bad stomach pain going through to my back');
  await captureScreen(page, 'coach-safety', { height: 1000 });
});

test('coach states', async ({ page, context, openApp }) => {
  await openApp({ path: '/coach', isPremium: false });
  await expect(page.getByText('5 of 5 free messages left today')).toBeVisible();
  await captureScreen(page, 'coach-empty');
  await context.setOffline(true);
  await sendToNora(page, 'Why has my weight stalled?');
  await captureScreen(page, 'coach-offline');
  await page.route('**/coach/messages', () => undefined);
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByLabel('Nora is typing')).toBeVisible();
  await captureScreen(page, 'coach-typing');
});

test('coach call and limit', async ({ page, openApp }) => {
  const createdAtMs = Date.now() - DAY_MS;
  const reply = {
    text: 'Shedding usually follows the weight loss itself, and it',
    replyType: 'answer' as const,
    topicId: 'hair-loss',
    sources: [],
    actions: [],
  };
  const records = [
    createSave(
      'chatMessage',
      createMemberMessage(
        { id: 'spoken', channel: 'voice', createdAtMs },
        'Why is my hair falling out?',
      ),
    ),
    createSave('chatMessage', {
      ...createCoachMessage(
        { id: 'spoken-reply', channel: 'voice', createdAtMs: createdAtMs + 1 },
        reply,
      ),
      isInterrupted: true,
    }),
  ];
  await openApp({ path: '/coach', isPremium: false, records });
  await askNora(page, 'Who won the football?');
  await captureScreen(page, 'coach-call-transcript');
  for (const text of ['Hello', 'Thanks', 'Hello again', 'How was my week?'])
    await askNora(page, text);
  await sendToNora(page, 'Will I get loose skin?');
  await expect(page).toHaveURL(/paywall/);
  await page.goBack();
  await captureScreen(page, 'coach-limit');
});

test('memory', async ({ page, openApp }) => {
  await openApp({ path: '/memory' });
  await expect(page.getByText('Nothing remembered yet')).toBeVisible();
  await captureScreen(page, 'memory-empty');
  for (const text of [
    'I lift at the gym on Tuesdays and Fridays, before work',
    "I'm pescatarian",
  ]) {
    await page.getByRole('button', { name: 'Add a memory' }).click();
    await page.getByLabel('What should Nora remember?').fill(text);
    await page.getByRole('button', { name: 'Save', exact: true }).click();
  }
  await captureScreen(page, 'memory-list');
  await page.getByRole('button', { name: /^I lift/ }).click();
  await captureScreen(page, 'memory-edit');
});
