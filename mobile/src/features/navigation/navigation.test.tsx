import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test('the plus button opens the log sheet', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Log something' }));

  expect(await screen.findByRole('heading', { name: 'Log something' })).toBeOnTheScreen();
  expect(new Date().toISOString()).toContain('2027-01-11T12:00');
});
