/** A mistake in a command's arguments or input. It is printed without a stack trace. */
export class UsageError extends Error {
  override readonly name = 'UsageError';
}

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

/** Runs a command line program, and reports its failure on standard error. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(isUsageError(error) ? error.message : error);
    process.exitCode = isUsageError(error) ? USAGE_EXIT_CODE : FAILURE_EXIT_CODE;
  });
}

function isUsageError(error: unknown): error is Error {
  const { code } = error as NodeJS.ErrnoException;
  return error instanceof UsageError || String(code).startsWith('ERR_PARSE_ARGS');
}
