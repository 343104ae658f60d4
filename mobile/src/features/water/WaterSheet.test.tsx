import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test('a typed amount is kept when the sheet is dismissed by mistake', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Log something' }));
  await user.press(await screen.findByRole('button', { name: 'Water' }));
  await user.type(await screen.findByLabelText('Amount'), '420');

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('420');
});
