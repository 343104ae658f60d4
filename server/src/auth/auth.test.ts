import { DAY_MS, HOUR_MS, MINUTE_MS } from '@evenweek/domain';
import { describe, expect, test } from 'vitest';

import { startSmtpServer } from '../../test/smtpServer';
import { createTestServer, createUniqueEmail } from '../../test/testServer';
import { sessions, signInCodes } from '../db/tables/accounts';
import { DEFAULT_RATE_LIMITS } from '../http/rateLimit';
import { createSmtpMailer } from '../mail/mailer';

const CODE = '482913';

async function createAuthServer(overrides = {}) {
  const clock = { nowMs: Date.now() };
  const server = await createTestServer({
    getNowMs: () => clock.nowMs,
    generateSignInCode: () => CODE,
    ...overrides,
  });
  const post = (url, payload) => server.app.inject({ method: 'POST', url, payload });
  return {
    ...server,
    clock,
    email: createUniqueEmail(),
    requestCode: (email) => post('/auth/code', { email }),
    verifyCode: (email, code = CODE) => post('/auth/verify', { email, code }),
  };
}

async function createLoopbackMailer(options) {
  const { smtpUrl, messages } = await startSmtpServer(options);
  return { messages, mailer: createSmtpMailer(smtpUrl, 'hello@example.com') };
}

describe('over SMTP', () => {
  test('the emailed code signs in', async () => {
    const { messages, mailer } = await createLoopbackMailer();
    const { app } = await createTestServer({ mailer });
    const email = createUniqueEmail();

    await app.inject({ method: 'POST', url: '/auth/code', payload: { email } });
    const [code] = messages[0].text.match(/\d{6}/);
    const response = await app.inject({
      method: 'POST',
      url: '/auth/verify',
      payload: { email, code },
    });

    expect(messages[0].to.text).toBe(email);
    expect(response.json()).toMatchObject({ token: expect.any(String), account: { email } });
  });

  test('a refused recipient gives 503', async () => {
    const { mailer } = await createLoopbackMailer({
      onRcptTo: (_address, _session, callback) => callback(new Error('Refused')),
    });
    const { requestCode, email } = await createAuthServer({ mailer });

    const response = await requestCode(email);

    expect([response.statusCode, response.json().code]).toEqual([503, 'mail_unavailable']);
  });
});

describe('sign-in codes', () => {
  test('letter case and surrounding spaces in an address are ignored', async () => {
    const { requestCode, verifyCode, email } = await createAuthServer();
    await requestCode(`  ${email.toUpperCase()} `);

    const response = await verifyCode(email);

    expect(response.json().account.email).toBe(email);
  });

  test('an invalid address gets a 400 that names the field', async () => {
    const { requestCode } = await createAuthServer();

    const response = await requestCode('not an address');

    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringContaining('email'),
    ]);
  });

  test('a wrong code gets 401 and can be retried', async () => {
    const { requestCode, verifyCode, email } = await createAuthServer();
    await requestCode(email);

    const responses = [await verifyCode(email, '000000'), await verifyCode(email)];

    expect(responses.map((response) => response.statusCode)).toEqual([401, 200]);
  });

  test('a code expires after 10 minutes', async () => {
    const { requestCode, verifyCode, email, clock } = await createAuthServer();
    await requestCode(email);
    clock.nowMs += 10 * MINUTE_MS;

    expect((await verifyCode(email)).statusCode).toBe(401);
  });

  test('a code is void after 5 wrong attempts', async () => {
    const { requestCode, verifyCode, email } = await createAuthServer();
    await requestCode(email);
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, '111111')));

    expect((await verifyCode(email)).statusCode).toBe(401);
  });

  test('a code signs in only once', async () => {
    const { requestCode, verifyCode, email } = await createAuthServer();
    await requestCode(email);

    const responses = await Promise.all([verifyCode(email), verifyCode(email)]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 401]);
  });

  test('a resent code replaces the earlier one', async () => {
    const codes = ['111111', '222222'];
    const { requestCode, verifyCode, email } = await createAuthServer({
      generateSignInCode: () => codes.shift(),
    });
    await requestCode(email);
    await requestCode(email);

    const responses = [await verifyCode(email, '111111'), await verifyCode(email, '222222')];

    expect(responses.map((response) => response.statusCode)).toEqual([401, 200]);
  });

  test('neither the code nor the address is stored in clear', async () => {
    const { requestCode, email, dependencies } = await createAuthServer();
    await requestCode(email);

    const storedValues = (await dependencies.database.select().from(signInCodes)).flatMap(
      Object.values,
    );

    expect(storedValues).not.toContain(CODE);
    expect(storedValues).not.toContain(email);
  });

  test('an address that stays under the hourly limit is refused at the daily limit', async () => {
    const { requestCode, email, clock } = await createAuthServer({
      rateLimits: { ...DEFAULT_RATE_LIMITS, addressRequestsPerMinute: 100_000, codesPerDay: 1 },
    });
    await requestCode(email);
    clock.nowMs += 2 * HOUR_MS;

    expect((await requestCode(email)).statusCode).toBe(429);
  });

  test('the limit on codes for one address holds across replicas', async () => {
    const rateLimits = {
      addressRequestsPerMinute: 100_000,
      memberRequestsPerMinute: 1,
      codesPerHour: 2,
      codesPerDay: 100,
    };
    const [first, second] = [
      await createAuthServer({ rateLimits }),
      await createAuthServer({ rateLimits }),
    ];
    await first.requestCode(first.email);
    await second.requestCode(first.email);

    const response = await first.requestCode(first.email);

    expect([response.statusCode, Number(response.headers['retry-after'])]).toEqual([
      429,
      expect.closeTo(3600, -1),
    ]);
  });
});

describe('the limit on requests from one IP address', () => {
  test.each([
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
    ['2001:db8:0:2::1', '2001:db8:0:3::1', 204],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
  ])('after %s reaches it, %s gets %i', async (firstAddress, secondAddress, expectedStatus) => {
    const { app, email } = await createAuthServer({
      rateLimits: { ...DEFAULT_RATE_LIMITS, addressRequestsPerMinute: 1 },
    });
    const requestCodeFrom = (remoteAddress) =>
      app.inject({ method: 'POST', url: '/auth/code', payload: { email }, remoteAddress });
    await requestCodeFrom(firstAddress);

    expect((await requestCodeFrom(secondAddress)).statusCode).toBe(expectedStatus);
  });
});

describe('sessions', () => {
  test('a request with no token gets 401', async () => {
    const { app } = await createTestServer();

    expect((await app.inject('/account')).json().code).toBe('unauthenticated');
  });

  test('a token is not stored in clear', async () => {
    const { createMember, dependencies } = await createTestServer();
    const { token } = await createMember();

    expect(JSON.stringify(await dependencies.database.select().from(sessions))).not.toContain(
      token,
    );
  });

  test('signing out ends the session', async () => {
    const member = await (await createTestServer()).createMember();

    await member.request({ method: 'POST', url: '/auth/sign-out' });

    expect((await member.request({ url: '/account' })).statusCode).toBe(401);
  });

  test('an unused session expires after 180 days', async () => {
    const { createMember, clock } = await createAuthServer();
    const member = await createMember();
    clock.nowMs += 180 * DAY_MS;

    expect((await member.request({ url: '/account' })).json().code).toBe('unauthenticated');
  });

  test('a session in use is extended', async () => {
    const { createMember, clock } = await createAuthServer();
    const member = await createMember();
    clock.nowMs += 100 * DAY_MS;
    await member.request({ url: '/account' });
    clock.nowMs += 100 * DAY_MS;

    expect((await member.request({ url: '/account' })).statusCode).toBe(200);
  });
});
