/** What a user does and sees in the Viewer. */

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { chooseMenuItem, findResult, searchFor } from './appSteps';

export const QUOTA_TITLE = 'You’ve used today’s 10 full views';

export async function openResult(queryText: string, fileName: string): Promise<void> {
  await searchFor(queryText);
  await userEvent.press(await findResult(fileName));
}

export async function chooseViewerAction(actionLabel: string): Promise<void> {
  await chooseMenuItem('More actions', actionLabel);
}

export async function expectActiveRow(text: string): Promise<void> {
  await waitFor(() =>
    expect(screen.getByTestId('active-highlight').parent).toHaveTextContent(text),
  );
}
