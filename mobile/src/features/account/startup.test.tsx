import { screen } from '@testing-library/react-native';

import { createMember, launchApp, renderApp } from '../../../test/renderApp';

async function launchWithStorageFailure() {
  const { services } = await createMember();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Unavailable'));
  return launchApp(services);
}

afterEach(() => jest.restoreAllMocks());

test('a link to an unknown route opens Today', async () => {
  await renderApp({ url: '/unknown/route' });

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('a failure to read the session shows the error screen', async () => {
  await launchWithStorageFailure();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('Try again reads the session again', async () => {
  const user = await launchWithStorageFailure();

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
