import * as devalue from 'devalue';

import type { ConnectionRole, Database, DatabaseName } from '../../src/ports/Database';
import type { Services } from '../../src/ports/Services';
import { createRemotePort, type PortOutcome } from '../../test/adapters/remotePort';
import type { RoutedCall } from '../server/createPortRouter';

type RemoteServices = Pick<Services, 'databaseProvider' | 'fileSystem' | 'pdfReader' | 'zipReader'>;

interface RemoteDatabaseProvider {
  /** Returns the name of the new connection's port. */
  openDatabase(name: DatabaseName, role: ConnectionRole): Promise<string>;
  deleteDatabase(name: DatabaseName): Promise<void>;
  closeConnections(): Promise<void>;
}

/** Forwards the file and database ports to the Node adapters behind the services server. */
export function createRemoteServices(serverUrl: string): RemoteServices {
  function connectPort(portName: string): object {
    return createRemotePort(async (call) => {
      const body = devalue.stringify({ portName, ...call } satisfies RoutedCall);
      const response = await fetch(serverUrl, { method: 'POST', body });
      return devalue.parse(await response.text()) as PortOutcome;
    });
  }

  const remoteProvider = connectPort('databaseProvider') as RemoteDatabaseProvider;
  // A page load stands for a new process, so the connections of the previous one end.
  const previousConnectionsClosed = remoteProvider.closeConnections();

  return {
    databaseProvider: {
      async openDatabase(name, role) {
        await previousConnectionsClosed;
        return connectPort(await remoteProvider.openDatabase(name, role)) as Database;
      },
      deleteDatabase: (name) => remoteProvider.deleteDatabase(name),
    },
    fileSystem: connectPort('fileSystem') as Services['fileSystem'],
    pdfReader: connectPort('pdfReader') as Services['pdfReader'],
    zipReader: connectPort('zipReader') as Services['zipReader'],
  };
}
