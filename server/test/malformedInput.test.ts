import { randomUUID } from 'node:crypto';

import { createRevision, RECORD_TYPES } from '@evenweek/domain';
import {
  buildDoseLog,
  buildMealLog,
  buildMeasurement,
  buildMedication,
  buildProfile,
  buildSymptomLog,
  buildWaterLog,
} from '@evenweek/domain/test';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import openApi from '../openapi.json';
import { createTestServer } from './testServer';

const POST_PATHS = Object.keys(openApi.paths).filter(
  (path) => openApi.paths[path].post && path !== '/auth/sign-out',
);
const PROTECTED_OPERATIONS = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).flatMap(([method, { security }]) =>
    security && path !== '/auth/sign-out' ? [[method.toUpperCase(), path]] : [],
  ),
);

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '\0',
    '\ud800',
    "'; --",
    'x'.repeat(3000),
    1e308,
    -1,
    2 ** 31,
    5e-324,
    '0000-00-00',
    '9999-12-31',
    'apple',
    'google',
    randomUUID(),
  ),
);

/** Returns the property names of every object in the request schema of `path`. */
function listFieldNames(path) {
  const schemaText = JSON.stringify(openApi.paths[path].post.requestBody ?? {});
  return [...schemaText.matchAll(/"(\w+)":\{"(?:type|description|\$ref|anyOf)"/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'schema');
}

async function createPremiumMember() {
  return (await createTestServer()).createMember({ isPremium: true });
}

test.each(PROTECTED_OPERATIONS)('%s %s needs a session', async (method, path) => {
  const { app } = await createTestServer();

  expect((await app.inject({ method, url: path.replace('{id}', randomUUID()) })).statusCode).toBe(
    401,
  );
});

test.each(POST_PATHS)('POST %s answers malformed and oversized bodies with a 4xx', async (url) => {
  const member = await createPremiumMember();
  const bodies = [
    ['application/json', '{"text":'],
    ['application/json', JSON.stringify({ text: 'x'.repeat(11 * 1024 * 1024) })],
    ['application/xml', '<text/>'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nunterminated',
    ],
    ['multipart/form-data', 'no boundary'],
  ];

  for (const [contentType, payload] of bodies) {
    const { statusCode } = await member.request({
      method: 'POST',
      url,
      payload,
      headers: { 'content-type': contentType },
    });
    expect(Math.floor(statusCode / 100), `${contentType} gave ${statusCode}`).toBe(4);
  }
});

test.each(POST_PATHS)('POST %s never answers arbitrary field values with 500', async (url) => {
  const member = await createPremiumMember();
  const bodyArbitrary = fc.record(
    Object.fromEntries(listFieldNames(url).map((name) => [name, valueArbitrary])),
  );
  const property = fc.asyncProperty(bodyArbitrary, async (payload) => {
    expect((await member.request({ method: 'POST', url, payload })).statusCode).not.toBe(500);
  });

  await fc.assert(property, { seed: 1, numRuns: 80 });
});

test('a record with one arbitrary field is stored or rejected, and never fails the push', async () => {
  const member = await createPremiumMember();
  const records = {
    profile: buildProfile(),
    medication: buildMedication(),
    doseLog: buildDoseLog(),
    mealLog: buildMealLog(),
    waterLog: buildWaterLog(),
    symptomLog: buildSymptomLog(),
    measurement: buildMeasurement(),
  };
  const fieldArbitrary = fc.constantFrom(
    ...RECORD_TYPES.flatMap((type) =>
      Object.keys(records[type] ?? {}).map((name) => ({ type, name })),
    ),
  );
  let clockMs = 0;
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fieldArbitrary, valueArbitrary), { minLength: 10 }),
    async (mutations) => {
      const changes = mutations.map(([{ type, name }, value]) => ({
        type,
        id: records[type].id,
        revision: createRevision(undefined, ++clockMs, randomUUID()),
        data: { ...records[type], [name]: value },
      }));
      expect(
        (await member.request({ method: 'POST', url: '/sync', payload: { changes } })).statusCode,
      ).toBe(200);
    },
  );

  await fc.assert(property, { seed: 2, numRuns: 150 });
});

test.each(['/media/%00', '/media/not-an-id', '/sync?since=1e99', '/sync?since=-1', '/%zz'])(
  'GET %s gets a 4xx',
  async (url) => {
    const { statusCode } = await (await createPremiumMember()).request({ url });

    expect(Math.floor(statusCode / 100)).toBe(4);
  },
);
