import { MAX_MESSAGE_LENGTH } from '@evenweek/domain';
import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../test/testServer';
import { DEFAULT_RATE_LIMITS } from '../http/rateLimit';

function createAnalysisRequest(text: unknown) {
  return { method: 'POST', url: '/analyze/text', payload: { text } } as const;
}

describe('POST /analyze/text', () => {
  it('gives a free member the foods with their protein and fibre', async () => {
    const member = await (await createTestServer()).createMember();

    const response = await member.request(createAnalysisRequest('two eggs and toast'));

    expect(response.json()).toMatchObject({
      items: [
        { name: 'Egg', grams: 100, proteinG: expect.closeTo(12, -0.5), fibreG: 0 },
        { name: 'Toast', fibreG: expect.closeTo(0.7, 0) },
      ],
      unmatchedPhrases: [],
    });
  });

  it('names the limit when the text is too long', async () => {
    const member = await (await createTestServer()).createMember();

    const response = await member.request(
      createAnalysisRequest('a'.repeat(MAX_MESSAGE_LENGTH + 1)),
    );

    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringContaining('2000'),
    ]);
  });

  it.each(['  ', 42, null])('refuses the text %j', async (text) => {
    const member = await (await createTestServer()).createMember();

    expect((await member.request(createAnalysisRequest(text))).statusCode).toBe(400);
  });

  it('requires a session', async () => {
    const { app } = await createTestServer();

    expect((await app.inject(createAnalysisRequest('egg'))).statusCode).toBe(401);
  });

  it('limits the rate of a member', async () => {
    const rateLimits = { ...DEFAULT_RATE_LIMITS, memberRequestsPerMinute: 1 };
    const member = await (await createTestServer({ rateLimits })).createMember();
    await member.request(createAnalysisRequest('egg'));

    expect((await member.request(createAnalysisRequest('egg'))).statusCode).toBe(429);
  });
});

describe('POST /foods/search', () => {
  it('returns a serving of each food with its portions', async () => {
    const member = await (await createTestServer()).createMember();

    const response = await member.request({
      method: 'POST',
      url: '/foods/search',
      payload: { query: 'whey' },
    });

    expect(response.json().items[0]).toMatchObject({
      grams: 30,
      portions: expect.arrayContaining([{ label: 'scoop', grams: 30 }]),
    });
  });
});
