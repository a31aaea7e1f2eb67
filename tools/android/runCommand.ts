import { execFileSync } from 'node:child_process';

interface CommandOptions {
  readonly workingDirectory?: string;
  readonly environment?: Readonly<Record<string, string>>;
}

/** Returns the standard output. Throws with all of the command's output if it fails. */
export function runCommand(
  command: string,
  args: readonly string[],
  { workingDirectory, environment }: CommandOptions = {},
): string {
  try {
    return execFileSync(command, args, {
      cwd: workingDirectory,
      env: { ...process.env, ...environment },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  } catch (error) {
    // The message already holds the command line and its standard error.
    const { message, stdout } = error as Error & { stdout?: string | null };
    throw new Error(`${message}\n${stdout ?? ''}`);
  }
}
