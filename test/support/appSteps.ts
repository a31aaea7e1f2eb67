/** What a user does in the app, for the tests that render all of it. */

import { screen, userEvent } from '@testing-library/react-native';

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
