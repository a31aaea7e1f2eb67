/** What a user does in the Explorer and in the directory picker. */

import { screen, userEvent } from '@testing-library/react-native';

import { chooseMenuItem, openTab, pressButton } from './appSteps';

export async function openExplorer(...directoryNames: string[]): Promise<void> {
  await openTab('Explorer');
  await openDirectories(...directoryNames);
}

export async function openDirectories(...directoryNames: string[]): Promise<void> {
  for (const name of directoryNames) {
    await userEvent.press(await screen.findByText(name));
  }
}

export async function chooseFileAction(fileName: string, actionLabel: string): Promise<void> {
  await chooseMenuItem(`Actions for ${fileName}`, actionLabel);
}

export async function selectAllFiles(firstFileName: string): Promise<void> {
  await userEvent.longPress(await screen.findByText(firstFileName));
  await pressButton('Select all');
  await screen.findByRole('button', { name: 'Deselect all' });
}
