import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const REPOSITORY_DIRECTORY = join(__dirname, '../..');

export interface ProcessOptions {
  /** Defaults to `REPOSITORY_DIRECTORY`. */
  readonly workingDirectory?: string;
  readonly input?: string;
  readonly environment?: Readonly<Record<string, string>>;
  /** Defaults to 0 only. */
  readonly successExitCodes?: readonly number[];
}

/** Blocks until `command` ends. If it fails, throws an error that holds its output. */
export function runProcess(
  command: string,
  args: readonly string[],
  {
    workingDirectory = REPOSITORY_DIRECTORY,
    input,
    environment,
    successExitCodes = [0],
  }: ProcessOptions = {},
): { stdout: string; stderr: string } {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    input,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status === null || !successExitCodes.includes(status)) {
    const commandLine = [command, ...args].join(' ');
    throw new Error(
      `Command failed: ${commandLine}, status=${String(status)}\n${stdout}${stderr}`,
      {
        cause: error,
      },
    );
  }
  return { stdout, stderr };
}
