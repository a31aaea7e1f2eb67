import type { StoreApi } from 'zustand/vanilla';

/** Observable state that only its owner can set. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
