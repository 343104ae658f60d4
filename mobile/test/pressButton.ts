import { screen } from '@testing-library/react-native';

import type { TestUser } from './renderApp';

/** Waits for the button called `name`, and presses it. */
export async function pressButton(user: TestUser, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}
