import { createSave, createSignedOutSnapshot, DEFAULT_REMINDER_SETTINGS } from '@evenweek/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createSessionManager } from '@/features/account/sessionManager';
import { readSession } from '@/features/account/sessionStorage';

import {
  launchApp,
  renderApp,
  createMember,
  type TestMember,
  type TestUser,
} from '../../../test/renderApp';

const DELETED_RESPONSE = { data: { isAppleRevocationFailed: false } };
const ALREADY_DELETED_RESPONSE = { status: 401, data: { code: 'account_deleted', message: '' } };
const DELETED_MESSAGE = /have been deleted/;
const PENDING_TITLE = 'Your account is waiting to be deleted';

async function confirmDeletion(user: TestUser, word = 'delete'): Promise<void> {
  await user.type(await screen.findByLabelText('Type DELETE to confirm'), word);
  await user.press(screen.getByRole('button', { name: 'Delete my account' }));
}

async function createPendingDeletion(): Promise<TestMember & { user: TestUser }> {
  const member = await renderApp({ url: '/settings/delete-account' });
  member.services.setRoute('DELETE /account', DELETED_RESPONSE);
  await act(async () => member.services.setIsOnline(false));
  await confirmDeletion(member.user);
  await screen.findByText(PENDING_TITLE);
  return member;
}

test('nothing is requested without the confirmation word', async () => {
  const { user, services } = await renderApp({ url: '/settings/delete-account' });
  services.setRoute('DELETE /account', DELETED_RESPONSE);

  await confirmDeletion(user, 'yes');

  expect(screen.getByRole('alert')).toHaveTextContent('Type DELETE to continue.');
  expect(services.requests.map(({ route }) => route)).not.toContain('DELETE /account');
});

test('a confirmed deletion clears the device and returns to Welcome', async () => {
  const { services } = await createMember({
    records: [
      createSave('reminderSettings', { ...DEFAULT_REMINDER_SETTINGS, isDoseReminderOn: true }),
    ],
  });
  services.notifications.permission = 'granted';
  services.files.sharedFiles.push({ name: 'export.csv', text: '' });
  services.setRoute('DELETE /account', DELETED_RESPONSE);
  const deleteAllPdfs = jest.spyOn(services.documents, 'deleteAllPdfs');
  const publishSnapshot = jest.spyOn(services.surfaces, 'publishSnapshot');
  const user = await launchApp(services, '/settings/delete-account');
  await waitFor(() => expect(services.notifications.scheduled.size).toBeGreaterThan(0));

  await confirmDeletion(user);

  expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
  expect(await readSession(services.secureStorage)).toBeNull();
  expect(services.sqlite.listFileNames()).toEqual([]);
  expect(services.notifications.scheduled.size).toBe(0);
  expect(services.files.sharedFiles).toEqual([]);
  expect(deleteAllPdfs).toHaveBeenCalled();
  expect(publishSnapshot).toHaveBeenLastCalledWith(createSignedOutSnapshot());
});

test('an unreachable server leaves the deletion pending on Today after a restart, with the data kept', async () => {
  const { services } = await createPendingDeletion();
  screen.unmount();

  await launchApp(services);

  expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
  expect(services.sqlite.listFileNames()).toHaveLength(1);
});

test('a pending deletion completes when the connection returns', async () => {
  const { services } = await createPendingDeletion();

  await act(async () => services.setIsOnline(true));

  expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

test('a deletion whose response was lost completes on the retry', async () => {
  const { services } = await createPendingDeletion();
  services.setRoute('DELETE /account', ALREADY_DELETED_RESPONSE);

  await act(async () => services.setIsOnline(true));

  expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
});

test('a deletion cannot be withdrawn while its request is in flight', async () => {
  const { services } = await createPendingDeletion();
  services.setRoute('DELETE /account', () => new Promise(() => undefined));

  await act(async () => services.setIsOnline(true));

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Keep my account' })).toBeDisabled(),
  );
});

test('a withdrawn deletion is never sent', async () => {
  const { services, user } = await createPendingDeletion();

  await user.press(await screen.findByRole('button', { name: 'Keep my account', disabled: false }));
  await screen.findByRole('button', { name: 'Delete my account' });
  await act(async () => services.setIsOnline(true));
  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(services.requests.map(({ route }) => route)).not.toContain('DELETE /account');
});

test('another device clears its copy when it learns of the deletion', async () => {
  const { services } = await createMember();
  services.setRoute('POST /sync', ALREADY_DELETED_RESPONSE);

  await launchApp(services, '/settings/credits');

  expect(await screen.findByText(DELETED_MESSAGE)).toBeOnTheScreen();
  expect(services.sqlite.listFileNames()).toEqual([]);
});

describe('when a clean-up step fails', () => {
  async function endSessionWithFailingStep(): Promise<TestMember> {
    const member = await createMember();
    member.services.files.sharedFiles.push({ name: 'export.csv', text: '' });
    member.services.notifications.clear = () => Promise.reject(new Error('Scheduler unavailable'));
    const sessionManager = createSessionManager(member.services);
    await sessionManager.restoreSession();
    await expect(sessionManager.endSession('signedOut')).rejects.toThrow('Scheduler unavailable');
    return member;
  }

  test('the other steps still run', async () => {
    const { services } = await endSessionWithFailingStep();

    expect(services.sqlite.listFileNames()).toEqual([]);
    expect(services.files.sharedFiles).toEqual([]);
  });

  test('the session token is still removed', async () => {
    const { services } = await endSessionWithFailingStep();

    expect(await readSession(services.secureStorage)).toBeNull();
  });
});
