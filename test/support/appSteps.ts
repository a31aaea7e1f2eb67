/** What a user does in the app, for the tests that render all of it. */

import { screen, userEvent } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit/string';

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Replaces the query and presses the search button. Does not wait for the results. */
export async function searchFor(text: string): Promise<void> {
  await userEvent.paste(await screen.findByRole('searchbox'), text);
  await pressButton('Search');
}

/** Finds a result row, which is a button, or a checkbox while selecting. */
export function findResult(fileName: string) {
  return screen.findByRole(/button|checkbox/, { name: new RegExp(`^${escapeRegExp(fileName)},`) });
}
