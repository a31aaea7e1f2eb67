import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface SnackbarRequest {
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

type ShowSnackbar = (request: SnackbarRequest) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** A new snackbar replaces the current one. It stays above every screen. */
export function useShowSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
