import { randomUUID } from 'node:crypto';

import { createSave } from '@evenweek/domain';
import { buildDoseLog } from '@evenweek/domain/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readSession } from './sessionStorage';
import { createFakeServices } from '../../../test/createFakeServices';
import { createMember, launchApp } from '../../../test/renderApp';

const EMPTY_PAGE = { data: { changes: [], cursor: 0, hasMore: false } };

function createSession(accountId = randomUUID()) {
  return {
    token: randomUUID(),
    account: { id: accountId, email: 'sam@example.com', premiumExpiresAtMs: null },
  };
}

async function requestCode(user, email = 'sam@example.com') {
  await user.press(await screen.findByRole('button', { name: 'Continue with email' }));
  await user.type(await screen.findByLabelText('Email address'), email);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
}

async function signIn(user, services, session) {
  services.setRoute('POST /auth/code', { status: 204 });
  services.setRoute('POST /auth/verify', { data: session });
  await requestCode(user);
  // The phone fills in a one-time code whole.
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');
}

async function launchSignedOut() {
  const services = createFakeServices();
  services.setRoute('POST /auth/code', { status: 204 });
  return { services, user: await launchApp(services) };
}

/** Launches the app for a member who has an unsent dose, and whose session the server refuses with `code`. */
async function launchWithRefusedSession(code) {
  const dose = buildDoseLog();
  const member = await createMember({ records: [createSave('doseLog', dose)] });
  member.services.setRoute('POST /sync', { status: 401, data: { code, message: '' } });
  const user = await launchApp(member.services);
  await screen.findByRole('button', { name: 'Continue with email' });
  member.services.requests.length = 0;
  member.services.setRoute('POST /sync', { data: { rejections: [] } });
  member.services.setRoute('GET /sync', EMPTY_PAGE);
  return { ...member, user, dose };
}

function listPushedIds(services) {
  return services.requests
    .filter(({ route }) => route === 'POST /sync')
    .flatMap(({ body }) => body.changes.map(({ id }) => id));
}

describe('sign-in', () => {
  test('the session is kept in secure storage', async () => {
    const { services, user } = await launchSignedOut();
    const session = createSession();

    await signIn(user, services, session);

    await screen.findByText('Which medicine do you take?');
    expect(await readSession(services.secureStorage)).toEqual(session);
  });

  test('the address is sent trimmed and in lower case', async () => {
    const { services, user } = await launchSignedOut();

    await requestCode(user, ' Sam@Example.com ');

    expect(services.requests).toMatchObject([{ body: { email: 'sam@example.com' } }]);
  });

  test('a failed request keeps the address and says why', async () => {
    const { services, user } = await launchSignedOut();
    services.setIsOnline(false);

    await requestCode(user);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Needs connection/);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.com');
  });

  test('a wrong code is explained beside the field', async () => {
    const { services, user } = await launchSignedOut();
    services.setRoute('POST /auth/verify', {
      status: 401,
      data: { code: 'invalid_code', message: '' },
    });
    await requestCode(user);

    await user.type(await screen.findByLabelText('Six-digit code'), '111111');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  test('a new code can be requested after 30 seconds', async () => {
    const { services, user } = await launchSignedOut();
    await requestCode(user);
    await screen.findByLabelText('Six-digit code');
    for (let second = 0; second < 30; second += 1)
      await act(() => jest.advanceTimersByTimeAsync(1000));

    await user.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(services.requests.filter(({ route }) => route === 'POST /auth/code')).toHaveLength(2);
  });

  test('time spent in another app counts towards the resend delay', async () => {
    const { user } = await launchSignedOut();
    await requestCode(user);
    await screen.findByLabelText('Six-digit code');

    jest.setSystemTime(Date.now() + 60_000);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

describe('the end of a session', () => {
  test('after an expired session, the same member’s unsent dose is sent', async () => {
    const { services, user, session, dose } = await launchWithRefusedSession('unauthenticated');

    await signIn(user, services, createSession(session.account.id));

    await waitFor(() => expect(listPushedIds(services)).toContain(dose.id));
  });

  test('another member who signs in receives nothing of the first', async () => {
    const { services, user } = await launchWithRefusedSession('unauthenticated');

    await signIn(user, services, createSession());

    await screen.findByText('Which medicine do you take?');
    expect(listPushedIds(services)).toEqual([]);
  });

  test('a deleted account clears the local database', async () => {
    const { services } = await launchWithRefusedSession('account_deleted');

    await waitFor(() => expect(services.sqlite.listFileNames()).toEqual([]));
  });
});
