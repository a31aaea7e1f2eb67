import * as devalue from 'devalue';

import type { EngineServices } from '../../src/ports/Services';
import { createRemoteServices, type RoutedCall } from '../../test/adapters/createRemoteServices';
import type { PortOutcome } from '../../test/adapters/remotePort';

/** Forwards the engine's ports to the Node adapters behind the services server. */
export function connectToServicesServer(serverUrl: string): EngineServices {
  async function postCall(call: RoutedCall): Promise<PortOutcome> {
    const response = await fetch(serverUrl, { method: 'POST', body: devalue.stringify(call) });
    return devalue.parse(await response.text()) as PortOutcome;
  }

  // A page load simulates a new process, so the connections of the previous one must close first.
  const previousConnectionsClosed = postCall({
    portName: 'databaseProvider',
    methodName: 'closeConnections',
    args: [],
  });
  return createRemoteServices((call) => previousConnectionsClosed.then(() => postCall(call)));
}
