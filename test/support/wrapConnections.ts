import type {
  ConnectionRole,
  Database,
  DatabaseName,
  DatabaseProvider,
} from '../../src/ports/Database';

type WrapConnection = (
  database: Database,
  name: DatabaseName,
  role: ConnectionRole,
) => Database | Promise<Database>;

/** Returns a provider that passes each new connection through `wrapConnection`. */
export function wrapConnections(
  provider: DatabaseProvider,
  wrapConnection: WrapConnection,
): DatabaseProvider {
  return {
    ...provider,
    openDatabase: async (name, role) =>
      wrapConnection(await provider.openDatabase(name, role), name, role),
  };
}
