/** Routes the browser's port calls to the Node adapters, and keeps them inside the volumes. */

import { existsSync, realpathSync } from 'node:fs';
import { basename, dirname, join, normalize } from 'node:path';

import { isWithinDirectory } from '../../src/engine/paths';
import type { ConnectionRole, Database, DatabaseName } from '../../src/ports/Database';
import type { EngineServices } from '../../src/ports/Services';
import type { RoutedCall } from '../../test/adapters/createRemoteServices';
import { invokePort, type PortOutcome } from '../../test/adapters/remotePort';

/** The SQL statements that take the path of another file. */
const FILE_ACCESS_SQL = /\bATTACH\b|\bVACUUM\b[^;]*\bINTO\b/i;

const ACCESS_DENIED: PortOutcome = {
  error: {
    name: 'FileOperationError',
    code: 'permission-denied',
    message: 'Call refused: an argument refers to a path outside the storage root',
  },
};

export function createPortRouter(services: EngineServices, volumePaths: readonly string[]) {
  const connections = new Map<string, Database>();
  let nextConnectionNumber = 1;

  async function closeConnections(): Promise<void> {
    const databases = [...connections.values()];
    connections.clear();
    await Promise.allSettled(databases.map((database) => database.close()));
  }

  const databasePort = {
    closeConnections,
    deleteDatabase: (name: DatabaseName) => services.databaseProvider.deleteDatabase(name),
    async openDatabase(name: DatabaseName, role: ConnectionRole) {
      const portName = `connection-${nextConnectionNumber++}`;
      connections.set(portName, await services.databaseProvider.openDatabase(name, role));
      return portName;
    },
  };

  function isAllowedPath(path: string): boolean {
    return (
      normalize(path) === path &&
      volumePaths.some((volumePath) => isWithinDirectory(resolveLinks(path), volumePath))
    );
  }

  async function routeCall(call: RoutedCall): Promise<PortOutcome> {
    switch (call.portName) {
      case 'databaseProvider':
        return invokePort(databasePort, call);
      case 'fileSystem':
      case 'pdfReader':
      case 'zipReader': {
        // Every string that these ports take is a path.
        const paths = call.args.flat().filter((argument) => typeof argument === 'string');
        return paths.every(isAllowedPath)
          ? invokePort(services[call.portName], call)
          : ACCESS_DENIED;
      }
      default:
        return FILE_ACCESS_SQL.test(String(call.args[0]))
          ? ACCESS_DENIED
          : invokePort(connections.get(call.portName) ?? {}, call);
    }
  }

  return { routeCall, closeConnections };
}

/** Resolves the symbolic links in the part of `path` that exists. */
function resolveLinks(path: string): string {
  return existsSync(path) ? realpathSync(path) : join(resolveLinks(dirname(path)), basename(path));
}
