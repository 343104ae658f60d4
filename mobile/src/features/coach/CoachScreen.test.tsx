import {
  createCoachMessage,
  createMemberMessage,
  createSave,
  getReplyId,
  type ChatMessage,
  type CoachReply,
} from '@evenweek/domain';
import { buildMealLog, buildWaterLog } from '@evenweek/domain/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readMemoryItems } from '@/features/memory/queries';
import { readPreferences, readProfile } from '@/features/profile/queries';

import { readMessages } from './queries';
import type { FakeServices } from '../../../test/createFakeServices';
import { launchApp, renderApp, TEST_NOW, type TestUser } from '../../../test/renderApp';

const NOW_MS = Date.parse(TEST_NOW);
const QUESTION = 'Loose skin?';
const MEMORY = {
  id: 'memory',
  text: 'I am vegan',
  source: 'coach',
  createdAtMs: NOW_MS,
  updatedAtMs: NOW_MS,
} as const;

function buildReply(id: string, overrides: Partial<CoachReply> = {}): ChatMessage {
  const reply: CoachReply = {
    text: 'You might.',
    replyType: 'answer',
    topicId: 'loose-skin',
    sources: [],
    actions: [],
    ...overrides,
  };
  return createCoachMessage({ id, channel: 'text', createdAtMs: NOW_MS + 1000 }, reply);
}

function listPostedIds(services: FakeServices): string[] {
  return services.requests
    .filter(({ route }) => route === 'POST /coach/messages')
    .map(({ body }) => (body as { id: string }).id);
}

function answerQuestions(services: FakeServices): void {
  services.setRoute('POST /coach/messages', ({ body }) => ({
    data: { reply: buildReply(getReplyId((body as { id: string }).id)), quota: null },
  }));
}

async function sendText(user: TestUser, text: string): Promise<void> {
  await user.type(await screen.findByLabelText('Message to Nora'), text);
  await user.press(screen.getByRole('button', { name: 'Send' }));
}

describe('the thread', () => {
  it('pushes the outbox before it asks the server', async () => {
    const { user, store, services } = await renderApp({ url: '/coach' });
    answerQuestions(services);
    await user.type(await screen.findByLabelText('Message to Nora'), QUESTION);
    await act(() =>
      store.writeRecords([createSave('waterLog', buildWaterLog({ id: 'last-second' }))]),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    await screen.findByText('You might.');
    const askIndex = services.requests.findIndex(({ route }) => route === 'POST /coach/messages');
    expect(JSON.stringify(services.requests.slice(0, askIndex).map(({ body }) => body))).toContain(
      'last-second',
    );
  });

  it('gives urgent advice offline, with the number to call', async () => {
    const { user, services } = await renderApp({ url: '/coach' });
    act(() => services.setIsOnline(false));

    await sendText(user, 'chest pain');

    expect(await screen.findByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
  });

  it('keeps the draft under "Needs connection", also after a restart', async () => {
    const { user, services } = await renderApp({ url: '/coach' });
    act(() => services.setIsOnline(false));
    await sendText(user, QUESTION);
    await screen.findByText('Needs connection');

    screen.unmount();
    await launchApp(services, '/coach');

    expect(await screen.findByLabelText('Message to Nora')).toHaveDisplayValue(QUESTION);
  });

  it('retries with the same id and shows the question once', async () => {
    const { user, services } = await renderApp({ url: '/coach' });
    services.setRoute('POST /coach/messages', { status: 500, data: {} });
    await sendText(user, QUESTION);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    answerQuestions(services);

    await user.press(retryButton);

    await screen.findByText('You might.');
    const [firstId] = listPostedIds(services);
    expect(listPostedIds(services)).toEqual([firstId, firstId]);
    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  });

  it('clears the draft when the reply to a lost response arrives by sync', async () => {
    const { user, store, services } = await renderApp({ url: '/coach' });
    services.setRoute('POST /coach/messages', { status: 504, data: {} });
    await sendText(user, QUESTION);
    await screen.findByRole('button', { name: 'Try again' });
    const [id = ''] = listPostedIds(services);

    await act(() =>
      store.writeRecords([
        createSave(
          'chatMessage',
          createMemberMessage({ id, channel: 'text', createdAtMs: NOW_MS }, QUESTION),
        ),
      ]),
    );

    await waitFor(() => expect(screen.getByLabelText('Message to Nora')).toHaveDisplayValue(''));
  });

  it('opens the paywall on 402', async () => {
    const { user, services } = await renderApp({ url: '/coach', isPremium: false });
    services.setRoute('POST /coach/messages', { status: 402, data: { code: 'quota_exceeded' } });

    await sendText(user, QUESTION);

    await waitFor(() => expect(screen).toHavePathname('/paywall'));
  });

  it('refuses a message over the limit and keeps it', async () => {
    await renderApp({ url: '/coach' });

    fireEvent.changeText(await screen.findByLabelText('Message to Nora'), 'a'.repeat(2001));

    expect(screen.getByText(/up to 2,000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('opens with the protein nudge once a day', async () => {
    const records = [createSave('mealLog', buildMealLog({ localDate: '2027-01-10' }))];
    const { store, services } = await renderApp({ url: '/coach', records });
    await screen.findByText(/Your protein has averaged/);

    screen.unmount();
    await launchApp(services, '/coach');

    await screen.findByText(/Your protein has averaged/);
    expect(await readMessages(store.db, 10)).toHaveLength(1);
  });

  it('undoes a saved memory', async () => {
    const reply = buildReply('reply', {
      actions: [{ type: 'memorySaved', memoryId: MEMORY.id, text: MEMORY.text }],
    });
    const { user, store } = await renderApp({
      url: '/coach',
      records: [createSave('memoryItem', MEMORY), createSave('chatMessage', reply)],
    });

    await user.press(await screen.findByRole('button', { name: /^Undo saving/ }));

    await screen.findByText('Removed from Memory');
    expect(await readMemoryItems(store.db)).toEqual([]);
  });

  it('suspends the weight goal once pregnancy is confirmed', async () => {
    const { user, store } = await renderApp({ url: '/coach' });
    await sendText(user, 'im pregnant');

    await user.press(await screen.findByRole('button', { name: 'I’m pregnant or breastfeeding' }));

    await screen.findByText('Weight goal paused');
    expect(await readProfile(store.db)).toMatchObject({ isPregnantOrBreastfeeding: true });
  });
});

describe('Memory', () => {
  it('copies a remembered diet to the food preferences on request', async () => {
    const { user, store } = await renderApp({
      url: '/memory',
      records: [createSave('memoryItem', MEMORY)],
    });

    await user.press(await screen.findByRole('button', { name: /^Add to food preferences/ }));

    await screen.findByText('Food preferences updated');
    expect(await readPreferences(store.db)).toMatchObject({ diet: 'vegan' });
  });

  it('restores a deleted item with Undo', async () => {
    const { user } = await renderApp({
      url: '/memory',
      records: [createSave('memoryItem', MEMORY)],
    });
    await user.press(await screen.findByRole('button', { name: 'Delete I am vegan' }));
    await screen.findByText('Nothing remembered yet');

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('I am vegan')).toBeOnTheScreen();
  });

  it('refuses an item over 280 characters beside the field', async () => {
    const { user, store } = await renderApp({ url: '/memory/edit' });
    fireEvent.changeText(
      await screen.findByLabelText('What should Nora remember?'),
      'a'.repeat(281),
    );

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getByText(/Keep it to 280 characters/)).toBeOnTheScreen();
    expect(await readMemoryItems(store.db)).toEqual([]);
  });
});
