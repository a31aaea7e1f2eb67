/** What a user does and sees on the Search tab. */

import { screen, waitFor, within } from '@testing-library/react-native';

import { findResult, pressButton, pressRadio, scrollToRow } from './appSteps';

export async function chooseSyntax(syntaxLabel: string): Promise<void> {
  await pressButton(/^How to search/);
  await pressRadio(new RegExp(`^${syntaxLabel}`));
  await pressButton('Done');
  // The field is hidden from queries until the sheet has closed.
  await screen.findByRole('searchbox');
}

/** Waits until exactly these files are listed, in any order. */
export async function expectResults(expectedNames: readonly string[]): Promise<void> {
  await waitFor(() => {
    const names = screen.queryAllByTestId('result').map((row) => getRowFileName(row.props));
    expect(names.sort()).toEqual([...expectedNames].sort());
  });
}

function getRowFileName({
  accessibilityLabel,
}: {
  accessibilityLabel?: string;
}): string | undefined {
  return accessibilityLabel?.split(',')[0];
}

export async function listHighlights(fileName: string): Promise<unknown[]> {
  const row = await findResult(fileName);
  return within(row)
    .getAllByTestId('highlight')
    .flatMap((highlight) => highlight.children);
}

/** `rowIndex` is 0-based. */
export async function scrollToResult(rowIndex: number): Promise<void> {
  await scrollToRow('result-list', rowIndex);
}
