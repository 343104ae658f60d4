import { randomUUID } from 'node:crypto';
import { on } from 'node:events';

import Ajv from 'ajv/dist/2020';
import { expect, onTestFinished, test } from 'vitest';

import { buildFakeServer } from './buildFakeServer';
import openApi from '../../server/openapi.json';

const REQUEST_BODIES = {
  '/auth/verify': { email: 'demo@evenweek.test', code: '000000' },
  '/sync': { changes: [] },
  '/coach/messages': { id: randomUUID(), text: 'Hello' },
};

/** The stores call the notification routes; the app does not. */
const OPERATIONS = Object.entries(openApi.paths)
  .filter(([path]) => !path.startsWith('/subscription/notifications'))
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      path,
      method: method.toUpperCase(),
      operation,
    })),
  );
const JSON_OPERATIONS = OPERATIONS.filter(
  ({ path }) => !['/coach/voice', '/media', '/media/{id}'].includes(path),
);

function listSchemaErrors(schema, value) {
  const validate = new Ajv({ strict: false, validateFormats: false }).compile({
    ...schema,
    components: openApi.components,
  });
  validate(value);
  return validate.errors ?? [];
}

async function signIn(email = 'demo@evenweek.test') {
  const app = await buildFakeServer();
  onTestFinished(() => app.close());
  const { token } = (
    await app.inject({ method: 'POST', url: '/auth/verify', payload: { email, code: '000000' } })
  ).json();
  const request = (method, url, payload) =>
    app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
  return { app, token, request };
}

test.each(JSON_OPERATIONS)(
  '$method $path responds as the OpenAPI file says',
  async ({ path, method, operation }) => {
    const { request } = await signIn();

    const response = await request(
      method,
      path,
      method === 'POST' ? (REQUEST_BODIES[path] ?? {}) : undefined,
    );

    const declaredResponse = operation.responses[response.statusCode];
    expect(declaredResponse).toBeDefined();
    const schema = declaredResponse.content?.['application/json'].schema;
    expect(schema ? listSchemaErrors(schema, response.json()) : response.body).toHaveLength(0);
  },
);

test('an uploaded photo is served at the returned address', async () => {
  const { request } = await signIn();
  const form = new FormData();
  form.append('photo', new Blob(['bytes']), 'plate.jpg');

  const { url } = (await request('POST', '/media', form)).json();

  expect((await request('GET', url)).body).toBe('bytes');
});

test('the events of a call match the OpenAPI file', async () => {
  const { app, token } = await signIn();
  const socket = await app.injectWS('/coach/voice');
  const messages = on(socket, 'message');
  const errors = [];

  socket.send(JSON.stringify({ type: 'start', token }));
  for await (const [data] of messages) {
    const event = JSON.parse(data);
    errors.push(...listSchemaErrors({ $ref: '#/components/schemas/VoiceServerEvent' }, event));
    if (event.type === 'turn_end') break;
  }
  socket.terminate();

  expect(errors).toEqual([]);
});

test('a free member’s sixth message gets 402', async () => {
  const { request } = await signIn('free@evenweek.test');
  const statusCodes = [];

  for (let count = 0; count < 6; count += 1)
    statusCodes.push(
      (await request('POST', '/coach/messages', { id: randomUUID(), text: 'Hello' })).statusCode,
    );

  expect(statusCodes).toEqual([200, 200, 200, 200, 200, 402]);
});

test('the error switch fails only the matching routes', async () => {
  const { request } = await signIn();

  await request('GET', '/switches?errorStatus=503&pathPrefix=/sync');

  expect([
    (await request('GET', '/sync')).statusCode,
    (await request('GET', '/account')).statusCode,
  ]).toEqual([503, 200]);
});

test('the delay switch holds a response back', async () => {
  const { request } = await signIn();
  await request('GET', '/switches?delayMs=500&pathPrefix=/health');

  const firstResponse = await Promise.race([request('GET', '/health'), request('GET', '/account')]);

  expect(firstResponse.json()).toHaveProperty('email');
});
