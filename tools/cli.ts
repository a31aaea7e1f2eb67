/** Runs the app's engine on the Node adapters, with default settings and no subscription limits. */

import { parseArgs } from 'node:util';

import { printExtractedText } from './cli/printExtractedText';
import { printFiles } from './cli/printFiles';
import { resolveExistingIndex, resolveWritableIndex } from './cli/resolveIndexPath';
import { serveSearchRequests } from './cli/serveSearchRequests';
import { updateIndex } from './cli/updateIndex';
import { resolveDirectory, resolvePath } from './support/resolveArguments';
import { runCommand, UsageError } from './support/runCommand';

const USAGE = `Usage: npm run -s cli -- COMMAND
  index --database FILE DIRECTORY   Build or update the index
  list-files --database FILE        Print each file's status
  search --database FILE            Answer one JSON request per line of standard input
  extract FILE                      Print a file's text`;

async function runCli(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    options: { database: { type: 'string' } },
    allowPositionals: true,
  });
  const [command, operand, ...extraOperands] = positionals;
  if (extraOperands.length > 0) {
    throw new UsageError(USAGE);
  }

  switch (command) {
    case 'index':
      return updateIndex(resolveWritableIndex(options.database), resolveDirectory(operand));
    case 'list-files':
      return printFiles(resolveExistingIndex(options.database));
    case 'search':
      return serveSearchRequests(resolveExistingIndex(options.database));
    case 'extract':
      return printExtractedText(resolvePath('FILE', operand));
    default:
      throw new UsageError(USAGE);
  }
}

// A reader such as `head` closes the pipe early, which is not a failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
  process.exit();
});

runCommand(runCli);
