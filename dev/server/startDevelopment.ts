/** `npm run dev`: starts the services server, then Expo's web server for the `dev/` project. */

import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { realpathSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { createNodeEngineServices } from '../../test/adapters/createNodeEngineServices';
import { runCommand, UsageError } from '../../tools/support/runCommand';
import { writeSampleVolumes } from '../samples/writeSampleVolumes';
import { startServicesServer } from './startServicesServer';

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const DATA_DIRECTORY = join(PROJECT_DIRECTORY, '.data');

async function startDevelopment(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      'storage-root': { type: 'string' },
      port: { type: 'string', default: '8081' },
      reset: { type: 'boolean', default: false },
    },
  });
  if (options.reset) {
    rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  }

  const volumePaths = options['storage-root']
    ? [resolveStorageRoot(options['storage-root'])]
    : await writeSampleVolumes(join(DATA_DIRECTORY, 'samples'));
  const server = await startServicesServer({
    services: createNodeEngineServices({
      volumePaths,
      indexPath: getIndexPath(volumePaths),
      hasWriterThread: true,
    }),
    volumePaths,
    appPort: Number(options.port),
  });

  console.log(`Storage root: ${volumePaths.join(', ')}`);
  startExpo(options.port, server.port);
}

function resolveStorageRoot(path: string): string {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    throw new UsageError(`--storage-root must be an existing directory, received ${path}`);
  }
  return realpathSync(path);
}

/** Each storage root has its own index and settings. */
function getIndexPath(volumePaths: readonly string[]): string {
  const rootHash = createHash('sha256').update(volumePaths.join('\n')).digest('hex').slice(0, 12);
  return join(DATA_DIRECTORY, 'databases', rootHash, 'index.db');
}

function startExpo(appPort: string, servicesPort: number): void {
  const nodeArguments = ['--require', join(__dirname, 'definePromiseWithResolvers.js')];
  const expoArguments = ['start', PROJECT_DIRECTORY, '--localhost', '--port', appPort];
  const expoProcess = spawn(
    process.execPath,
    [...nodeArguments, require.resolve('expo/bin/cli'), ...expoArguments],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_SERVICES_PORT: String(servicesPort),
      },
    },
  );
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
}

runCommand(startDevelopment);
