import { expect, inject, onTestFinished, test } from 'vitest';

import { buildDevServer } from './buildDevServer';

test('the browser preview can read a 401', async () => {
  const app = buildDevServer(inject('databaseUrl'), {});
  onTestFinished(() => app.close());
  const origin = 'http://localhost:8081';

  const response = await app.inject({ url: '/sync', headers: { origin } });

  expect([response.statusCode, response.headers['access-control-allow-origin']]).toEqual([
    401,
    origin,
  ]);
});
