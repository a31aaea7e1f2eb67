import type { Database, DatabaseProvider } from '../../src/ports/Database';
import type { EngineServices } from '../../src/ports/Services';
import { createRemotePort, type PortCall, type PortOutcome } from './remotePort';

export interface RoutedCall extends PortCall {
  /** A key of `EngineServices`, or the name that `openDatabase` returned. */
  readonly portName: string;
}

export type SendCall = (call: RoutedCall) => Promise<PortOutcome>;

/** Returns services that pass each call to `sendCall`, for `createPortRouter` to handle. */
export function createRemoteServices(sendCall: SendCall): EngineServices {
  function connectPort(portName: string): object {
    return createRemotePort((call) => sendCall({ portName, ...call }));
  }

  const databaseProvider = connectPort('databaseProvider') as DatabaseProvider;
  return {
    clock: { getCurrentTimeMs: () => Date.now() },
    databaseProvider: {
      async openDatabase(name, role) {
        // The router responds with the name of the new connection's port.
        const portName: unknown = await databaseProvider.openDatabase(name, role);
        return connectPort(String(portName)) as Database;
      },
      deleteDatabase: (name) => databaseProvider.deleteDatabase(name),
    },
    fileSystem: connectPort('fileSystem') as EngineServices['fileSystem'],
    pdfReader: connectPort('pdfReader') as EngineServices['pdfReader'],
    storagePermission: connectPort('storagePermission') as EngineServices['storagePermission'],
    zipReader: connectPort('zipReader') as EngineServices['zipReader'],
  };
}
