import { statSync } from 'node:fs';
import { resolve } from 'node:path';

import { UsageError } from './runCommand';

export function resolvePath(argumentName: string, value: string | undefined): string {
  if (!value) {
    throw new UsageError(`${argumentName} is required`);
  }
  return resolve(value);
}

export function resolveDirectory(value: string | undefined): string {
  const path = resolvePath('DIRECTORY', value);
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    throw new UsageError(`DIRECTORY must be an existing directory, received ${path}`);
  }
  return path;
}
