/** Runs an adapter on a worker thread, as the phone runs its native counterpart. */

import { createRequire } from 'node:module';
import { parentPort, Worker } from 'node:worker_threads';

import { createRemotePort, invokePort, type PortCall, type PortOutcome } from './remotePort';

interface CallMessage {
  readonly callId: number;
  readonly call: PortCall;
}

interface OutcomeMessage {
  readonly callId: number;
  readonly outcome: PortOutcome;
}

export interface WorkerPort {
  readonly port: object;
  readonly terminateWorker: () => Promise<void>;
}

/**
 * Connects to the module at `modulePath`, which calls `serveWorkerPort`. The thread starts on the
 * first call, and keeps the process alive only while a call is pending.
 */
export function createWorkerPort(modulePath: string, workerData?: unknown): WorkerPort {
  const pendingCalls = new Map<number, (outcome: PortOutcome) => void>();
  let nextCallId = 0;
  let runningWorker: Worker | null = null;

  function startWorker(): Worker {
    const loaderPath = createRequire(__filename).resolve('tsx/cjs');
    const worker = new Worker(modulePath, { execArgv: ['--require', loaderPath], workerData });

    function settleCall({ callId, outcome }: OutcomeMessage): void {
      pendingCalls.get(callId)?.(outcome);
      pendingCalls.delete(callId);
      if (pendingCalls.size === 0) {
        worker.unref();
      }
    }

    worker.on('message', settleCall);
    worker.on('error', ({ name, message }: Error) => {
      runningWorker = null;
      for (const callId of pendingCalls.keys()) {
        settleCall({ callId, outcome: { error: { name, message } } });
      }
    });
    return worker;
  }

  function sendCall(call: PortCall): Promise<PortOutcome> {
    const worker = (runningWorker ??= startWorker());
    const callId = nextCallId++;
    worker.ref();
    worker.postMessage({ callId, call } satisfies CallMessage);
    return new Promise((resolve) => pendingCalls.set(callId, resolve));
  }

  async function terminateWorker(): Promise<void> {
    await runningWorker?.terminate();
    runningWorker = null;
  }

  return { port: createRemotePort(sendCall), terminateWorker };
}

export function serveWorkerPort(port: object | Promise<object>): void {
  async function handleCall({ callId, call }: CallMessage): Promise<void> {
    const outcome = await invokePort(await port, call);
    parentPort?.postMessage({ callId, outcome } satisfies OutcomeMessage);
  }

  parentPort?.on('message', (message: CallMessage) => void handleCall(message));
}
