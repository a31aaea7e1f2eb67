import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../state/useRequiredContext';
import type { SearchSession } from './session/SearchSession';
import type { SearchState } from './session/SearchState';

export const SearchSessionContext = createContext<SearchSession | null>(null);

export function useSearchSession(): SearchSession {
  return useRequiredContext(SearchSessionContext, 'SearchSessionContext');
}

export function useSearchState<Slice>(selectSlice: (state: SearchState) => Slice): Slice {
  return useStore(useSearchSession().store, selectSlice);
}
