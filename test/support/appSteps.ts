/** What a user does in the app, for the tests that render all of it. */

import { screen, userEvent } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit/string';

/** FlashList's Jest setup gives every row this height. */
const ROW_HEIGHT = 100;

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressCheckbox(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function chooseMenuItem(menuLabel: string, itemLabel: string): Promise<void> {
  await pressButton(menuLabel);
  await userEvent.press(await screen.findByRole('menuitem', { name: itemLabel }));
}

/** `rowIndex` is 0-based. */
export async function scrollToRow(listTestId: string, rowIndex: number): Promise<void> {
  await userEvent.scrollTo(screen.getByTestId(listTestId), { y: rowIndex * ROW_HEIGHT });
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
