import { runProcess } from './runProcess';

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs a command that the `expo` package installs, without network access. */
export function runExpo(
  command: 'expo' | 'expo-modules-autolinking',
  args: readonly string[],
  projectDirectory: string,
): string {
  return runProcess('npx', ['--no', '--', command, ...args], {
    workingDirectory: projectDirectory,
    environment: OFFLINE_ENVIRONMENT,
  }).stdout;
}
