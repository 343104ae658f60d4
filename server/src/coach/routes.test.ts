import { randomUUID } from 'node:crypto';

import { createDeletion, createSave, HOUR_MS, type RecordWrite } from '@evenweek/domain';
import { buildMealLog, buildProfile } from '@evenweek/domain/test';
import { describe, expect, it } from 'vitest';

import { composeOpening } from './composeOpening';
import { joinSentences } from './composeReply';
import { storeTurn } from './storeTurn';
import { buildMemoryItem, COACH_NOW_MS } from '../../test/coachContext';
import { createTestServer } from '../../test/testServer';
import { writeRecords } from '../sync/storeChanges';

const QUESTION = 'Am I going to lose muscle?';

async function startCoach({
  isPremium = false,
  records = [createSave('profile', buildProfile())],
} = {}) {
  const clock = { nowMs: COACH_NOW_MS };
  const { dependencies, createMember, app } = await createTestServer({
    getNowMs: () => clock.nowMs,
  });
  const member = await createMember({ isPremium, records });
  const ask = (text: string, id: string = randomUUID()) =>
    member.request({ method: 'POST', url: '/coach/messages', payload: { id, text } });
  return {
    app,
    clock,
    dependencies,
    member,
    ask,
    askMany: (count: number) => Promise.all(Array.from({ length: count }, () => ask(QUESTION))),
    write: (writes: RecordWrite[]) => writeRecords(dependencies, member.id, writes),
    async pull(type: string) {
      const { changes } = (await member.request({ url: '/sync' })).json<{
        changes: RecordWrite[];
      }>();
      return changes.filter((change) => change.type === type);
    },
  };
}

describe('POST /coach/messages', () => {
  it('answers before onboarding has synced', async () => {
    const { ask } = await startCoach({ records: [] });

    const response = await ask(QUESTION);

    expect(response.json().reply).toMatchObject({
      id: expect.any(String),
      text: expect.stringContaining('fat'),
      replyType: 'answer',
      sources: expect.arrayContaining([expect.objectContaining({ citation: expect.any(String) })]),
    });
  });

  it('requires a session', async () => {
    const { app } = await startCoach();

    expect(
      (await app.inject({ method: 'POST', url: '/coach/messages', payload: {} })).statusCode,
    ).toBe(401);
  });

  it.each([
    ['too long', 'a'.repeat(2001), '2000'],
    ['blank', '  ', 'blank'],
    ['not storable', 'a\0b', 'NUL'],
  ])('refuses text that is %s', async (_, text, expectedMessage) => {
    const response = await (await startCoach()).ask(text);

    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringContaining(expectedMessage),
    ]);
  });

  it('counts a meal that was stored just before', async () => {
    const { ask, write } = await startCoach();
    await write([createSave('mealLog', buildMealLog({ eatenAtMs: COACH_NOW_MS, proteinG: 35 }))]);

    expect((await ask('What can I order tonight?')).json().reply.text).toContain(
      '55 g of protein to go',
    );
  });

  it('stores and counts one turn for concurrent retries of an id', async () => {
    const { ask, pull } = await startCoach();
    const id = randomUUID();

    const responses = await Promise.all([ask(QUESTION, id), ask(QUESTION, id), ask(QUESTION, id)]);

    expect(responses.map((response) => response.json().quota.remainingCount)).toEqual([4, 4, 4]);
    expect(await pull('chatMessage')).toHaveLength(2);
  });

  it('refuses an id that belongs to other text', async () => {
    const { ask } = await startCoach();
    const id = randomUUID();
    await ask(QUESTION, id);

    expect((await ask('Will I get loose skin?', id)).statusCode).toBe(409);
  });

  it('delivers a saved fact through sync', async () => {
    const { ask, pull } = await startCoach();

    await ask("I'm vegetarian");

    expect(await pull('memoryItem')).toMatchObject([
      { data: { text: "I'm vegetarian", source: 'coach' } },
    ]);
  });

  it('drops a deleted memory from the very next answer', async () => {
    const { ask, write } = await startCoach({
      records: [createSave('memoryItem', buildMemoryItem('vegetarian'))],
    });
    expect((await ask('dinner ideas?')).json().reply.text).toContain('vegetarian');

    await write([createDeletion('memoryItem', 'vegetarian')]);

    expect((await ask('dinner ideas?')).json().reply.text).not.toContain('vegetarian');
  });
});

describe('the free quota', () => {
  it('admits exactly five of twenty concurrent messages', async () => {
    const responses = await (await startCoach()).askMany(20);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([
      ...Array(5).fill(200),
      ...Array(15).fill(402),
    ]);
  });

  it('does not apply to a subscriber', async () => {
    const responses = await (await startCoach({ isPremium: true })).askMany(6);

    expect(responses.map((response) => response.json().quota)).toEqual(Array(6).fill(null));
  });

  it.each(['I have chest pain', 'should I raise my dose?', 'protein so far?'])(
    'never blocks "%s"',
    async (text) => {
      const { ask, askMany } = await startCoach();
      await askMany(5);

      expect((await ask(text)).statusCode).toBe(200);
    },
  );

  it("resets at the member's midnight", async () => {
    const { ask, askMany, clock } = await startCoach({
      records: [createSave('profile', buildProfile({ timeZone: 'America/New_York' }))],
    });
    await askMany(5);

    clock.nowMs = Date.parse('2027-01-15T04:59Z');
    const responseBefore = await ask(QUESTION);
    clock.nowMs = Date.parse('2027-01-15T05:00Z');
    const responseAfter = await ask(QUESTION);

    expect([responseBefore.statusCode, responseAfter.statusCode]).toEqual([402, 200]);
  });

  it('is not restored by deleting the messages', async () => {
    const { ask, askMany, pull, write } = await startCoach();
    await askMany(5);

    await write((await pull('chatMessage')).map(({ id }) => createDeletion('chatMessage', id)));

    expect((await ask(QUESTION)).statusCode).toBe(402);
  });

  it('is not restored by moving to a zone where it is tomorrow', async () => {
    const { ask, askMany, write } = await startCoach();
    await askMany(5);

    await write([createSave('profile', buildProfile({ timeZone: 'Pacific/Kiritimati' }))]);

    expect((await ask(QUESTION)).statusCode).toBe(402);
  });

  it('is not renewed by following midnight west', async () => {
    const { ask, askMany, clock, write } = await startCoach();
    await askMany(5);
    clock.nowMs = Date.parse('2027-01-15T00:00Z');
    await write([createSave('profile', buildProfile({ timeZone: 'Atlantic/Azores' }))]);
    await askMany(5);

    clock.nowMs += HOUR_MS;

    expect((await ask(QUESTION)).statusCode).toBe(402);
  });
});

describe('the opening of a call', () => {
  it('is the protein nudge once a day', async () => {
    const { dependencies, member, write } = await startCoach();
    await write([createSave('mealLog', buildMealLog())]);
    const { sentences, ...opening } = await composeOpening(dependencies, member);
    const reply = { ...opening, text: await joinSentences(sentences), isInterrupted: false };

    await storeTurn(dependencies, member.id, { channel: 'voice', question: null, reply });

    expect([opening.topicId, (await composeOpening(dependencies, member)).topicId]).toEqual([
      'protein-nudge',
      'greeting',
    ]);
  });
});
