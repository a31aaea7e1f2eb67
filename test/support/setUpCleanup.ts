import { terminatePdfWorker } from '../adapters/createNodeEngineServices';
import { runCleanups } from './cleanup';

afterEach(runCleanups);
afterAll(terminatePdfWorker);
