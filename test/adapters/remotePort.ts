/** Calls a port's methods across a thread or process boundary, keeping its typed errors. */

import { DatabaseError, type DatabaseErrorCode } from '../../src/ports/Database';
import { DocumentReadError, type DocumentReadErrorCode } from '../../src/ports/DocumentReadError';
import { FileOperationError, type FileErrorCode } from '../../src/ports/FileSystem';

export interface PortCall {
  readonly methodName: string;
  readonly args: readonly unknown[];
}

interface SerializedError {
  readonly name: string;
  readonly message: string;
  readonly code?: string;
}

export type PortOutcome = { readonly value: unknown } | { readonly error: SerializedError };

/** The serving side: runs `call` on the real adapter. Never rejects. */
export async function invokePort(port: object, call: PortCall): Promise<PortOutcome> {
  try {
    const method: unknown = Object.getOwnPropertyDescriptor(port, call.methodName)?.value;
    if (typeof method !== 'function') {
      throw new TypeError(`Unknown port method: methodName=${call.methodName}`);
    }
    return { value: (await Reflect.apply(method, port, call.args)) as unknown };
  } catch (error) {
    const { name, message, code } = error as SerializedError;
    return { error: { name, message, code } };
  }
}

/** The calling side: every method of the result forwards to `sendCall`. */
export function createRemotePort(sendCall: (call: PortCall) => Promise<PortOutcome>): object {
  function createMethod(methodName: string) {
    return async (...args: unknown[]) => {
      const outcome = await sendCall({ methodName, args });
      if ('error' in outcome) {
        throw Object.assign(createError(outcome.error), { message: outcome.error.message });
      }
      return outcome.value;
    };
  }

  // A `then` method would make `await` treat the port as a promise.
  return new Proxy(
    {},
    {
      get: (_, key) => (typeof key === 'string' && key !== 'then' ? createMethod(key) : undefined),
    },
  );
}

function createError({ name, code }: SerializedError): Error {
  switch (name) {
    case 'DatabaseError':
      return new DatabaseError(code as DatabaseErrorCode, undefined);
    case 'DocumentReadError':
      return new DocumentReadError(code as DocumentReadErrorCode, undefined);
    case 'FileOperationError':
      return new FileOperationError('read', code as FileErrorCode, '');
    default:
      return new Error();
  }
}
