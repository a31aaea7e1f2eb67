import type { ReadonlyStore } from './ReadonlyStore';

/** Resolves with the first state of `store`, the current one included, that is expected. */
export function waitForState<State>(
  store: ReadonlyStore<State>,
  isExpected: (state: State) => boolean,
): Promise<State> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfExpected);
    resolveIfExpected(store.getState());

    function resolveIfExpected(state: State): void {
      if (isExpected(state)) {
        unsubscribe();
        resolve(state);
      }
    }
  });
}
