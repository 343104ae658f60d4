import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { readSession } from '@/features/account/sessionStorage';

import { createFakeServices } from '../../../test/createFakeServices';
import { launchApp } from '../../../test/renderApp';

async function openWelcome(capabilities = { canSignInWithApple: true, canSignInWithGoogle: true }) {
  const services = createFakeServices();
  const session = {
    token: 'token',
    account: { id: randomUUID(), email: 'member@example.com', premiumExpiresAtMs: null },
  };
  services.setRoute('GET /capabilities', { data: capabilities });
  services.setRoute('POST /auth/nonce', { data: { nonce: 'server-nonce' } });
  services.setRoute('POST /auth/code', { status: 204 });
  services.setRoute('POST /auth/oauth', { data: session });
  const user = await launchApp(services);
  const press = async (name: string) => user.press(await screen.findByRole('button', { name }));
  const expectSession = () =>
    waitFor(async () => expect(await readSession(services.secureStorage)).toEqual(session));
  return { services, session, user, press, expectSession };
}

test('a provider that the server has not configured is not offered', async () => {
  await openWelcome({ canSignInWithApple: false, canSignInWithGoogle: true });

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test('signing in with Apple starts a session from a token with the server’s nonce', async () => {
  const { services, press, expectSession } = await openWelcome();

  await press('Continue with Apple');

  await expectSession();
  const request = services.requests.find(({ route }) => route === 'POST /auth/oauth');
  expect(request?.body).toEqual(await services.appleSignIn?.requestCredential('server-nonce'));
});

test('closing the provider’s sheet sends no token', async () => {
  const { services, press } = await openWelcome();
  services.signInControls.isCancelled = true;

  await press('Continue with Google');

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(services.requests.map(({ route }) => route)).not.toContain('POST /auth/oauth');
});

test('an address that the provider does not host is confirmed with an email code', async () => {
  const { services, session, user, press, expectSession } = await openWelcome();
  services.setRoute('POST /auth/oauth', ({ body }) =>
    JSON.stringify(body).includes('"emailCode":"123456"')
      ? { data: session }
      : { status: 409, data: { code: 'email_code_required' } },
  );

  await press('Continue with Google');
  await user.type(await screen.findByLabelText('Code'), '123456');
  await press('Sign in');

  await expectSession();
});

test('a provider outage suggests email instead', async () => {
  const { services, press } = await openWelcome();
  services.setRoute('POST /auth/oauth', { status: 503, data: { code: 'provider_unavailable' } });

  await press('Continue with Google');

  expect(await screen.findByText(/isn’t answering/)).toBeOnTheScreen();
});
