/** The first element of a react-query key decides when the application invalidates it. */

/** Data read from the index: stale when a job advances, a file changes or the settings change. */
export const INDEX_QUERY_SCOPE = 'index';

/** Data read from storage: stale when a file changes, access changes or the user returns. */
export const STORAGE_QUERY_SCOPE = 'storage';
