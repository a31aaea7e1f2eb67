import { symlinkSync } from 'node:fs';
import { dirname } from 'node:path';

import * as devalue from 'devalue';

import { addCleanup } from '../../test/support/cleanup';
import { createTestStorage } from '../../test/support/createTestStorage';
import { startServicesServer } from './startServicesServer';

const APP_PORT = 8081;
const DENIED = { error: { code: 'permission-denied' } };

async function startServer(origin = `http://localhost:${APP_PORT}`) {
  const storage = createTestStorage({ 'inside.txt': 'A' });
  const outsidePath = storage.writeFile('../outside.txt', 'B');
  const server = await startServicesServer({
    services: storage.services,
    volumePaths: [storage.internalPath],
    appPort: APP_PORT,
  });
  addCleanup(server.close);

  function sendCall(portName: string, methodName: string, ...args: unknown[]) {
    const body = devalue.stringify({ portName, methodName, args });
    return fetch(`http://127.0.0.1:${server.port}`, { method: 'POST', headers: { origin }, body });
  }

  async function getOutcome(...call: Parameters<typeof sendCall>) {
    return devalue.parse(await (await sendCall(...call)).text()) as { value?: unknown };
  }

  const readFile = (path: string) => getOutcome('fileSystem', 'readBytes', path, 0, 1);
  return { storage, outsidePath, sendCall, getOutcome, readFile };
}

test('a file inside the storage root is read', async () => {
  const { storage, readFile } = await startServer();

  expect(await readFile(storage.resolvePath('inside.txt'))).toEqual({ value: Uint8Array.of(65) });
});

test('a request from another origin is refused', async () => {
  const { sendCall } = await startServer('http://localhost:9999');

  expect((await sendCall('fileSystem', 'listVolumes')).status).toBe(403);
});

test('a path outside the storage root is refused', async () => {
  const { outsidePath, readFile } = await startServer();

  expect(await readFile(outsidePath)).toMatchObject(DENIED);
});

test('a path that leaves the storage root through .. is refused', async () => {
  const { storage, readFile } = await startServer();

  expect(await readFile(`${storage.internalPath}/../outside.txt`)).toMatchObject(DENIED);
});

test('a path that leaves the storage root through a symbolic link is refused', async () => {
  const { storage, outsidePath, readFile } = await startServer();
  symlinkSync(dirname(outsidePath), storage.resolvePath('link'));

  expect(await readFile(storage.resolvePath('link/outside.txt'))).toMatchObject(DENIED);
});

test('SQL that attaches another file is refused', async () => {
  const { outsidePath, getOutcome } = await startServer();
  const { value: portName } = await getOutcome(
    'databaseProvider',
    'openDatabase',
    'index',
    'reader',
  );

  const outcome = await getOutcome(String(portName), 'runStatement', 'ATTACH ? AS a', [
    outsidePath,
  ]);

  expect(outcome).toMatchObject(DENIED);
});
