import { workerData } from 'node:worker_threads';

import { openNodeDatabase } from './openNodeDatabase';
import { serveWorkerPort } from './workerPort';

serveWorkerPort(openNodeDatabase(workerData as string));
