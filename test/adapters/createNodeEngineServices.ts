import { join } from 'node:path';

import type { PdfReader } from '../../src/ports/PdfReader';
import type { EngineServices } from '../../src/ports/Services';
import { createNodeDatabaseProvider, type NodeDatabaseOptions } from './createNodeDatabaseProvider';
import { createNodeFileSystem } from './createNodeFileSystem';
import { createNodeZipReader } from './createNodeZipReader';
import { createWorkerPort } from './workerPort';

export interface NodeEngineOptions extends NodeDatabaseOptions {
  /** The internal volume's directory, then those of SD cards. */
  readonly volumePaths: readonly string[];
}

/** One PDFium thread serves the whole process, as on the phone. */
const pdfWorker = createWorkerPort(join(__dirname, 'pdfWorker.ts'));
const pdfPort = pdfWorker.port as PdfReader;

export const terminatePdfWorker = pdfWorker.terminateWorker;

export function createNodeEngineServices(options: NodeEngineOptions): EngineServices {
  return {
    clock: { getCurrentTimeMs: () => Date.now() },
    databaseProvider: createNodeDatabaseProvider(options),
    fileSystem: createNodeFileSystem(options.volumePaths),
    // `invokePort` calls only own methods, and the worker's proxy has none.
    pdfReader: {
      openDocument: (...args) => pdfPort.openDocument(...args),
      readPageTexts: (...args) => pdfPort.readPageTexts(...args),
      closeDocument: (...args) => pdfPort.closeDocument(...args),
    },
    // Node has no counterpart of the all-files permission.
    storagePermission: {
      isGranted: () => Promise.resolve(true),
      openSettings: () => Promise.resolve(),
    },
    zipReader: createNodeZipReader(),
  };
}
