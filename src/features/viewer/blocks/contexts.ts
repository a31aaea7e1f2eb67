/** What blocks read while they render. The contexts are separate because they change at different rates. */

import { createContext } from 'react';
import type { Animated } from 'react-native';

import type { TextRange } from '../../../engine/analysis/TextChunk';
import type { PageKind } from '../../../engine/extraction/Format';
import type { DocumentOutline } from '../../../engine/storage/IndexReader';
import { useRequiredContext } from '../../../state/useRequiredContext';
import type { HorizontalBounds } from '../layout/gridColumns';

export interface DocumentView {
  readonly fileName: string;
  readonly outline: DocumentOutline;
  readonly pageKind: PageKind | null;
  readonly viewportWidth: number;
  readonly fontScale: number;
  readonly bottomInset: number;
}

interface HighlightedHits {
  readonly hits: readonly TextRange[];
  readonly activeHit: TextRange | undefined;
}

interface HorizontalScroll {
  readonly scrollX: Animated.Value;
  /** Whether `bounds` are in the viewport, or about one viewport's width from it. */
  readonly isNearViewport: (bounds: HorizontalBounds) => boolean;
}

export const DocumentContext = createContext<DocumentView | null>(null);
export const HitsContext = createContext<HighlightedHits | null>(null);
export const HorizontalScrollContext = createContext<HorizontalScroll | null>(null);

export function useDocument(): DocumentView {
  return useRequiredContext(DocumentContext, 'DocumentContext');
}

export function useHits(): HighlightedHits {
  return useRequiredContext(HitsContext, 'HitsContext');
}

export function useHorizontalScroll(): HorizontalScroll {
  return useRequiredContext(HorizontalScrollContext, 'HorizontalScrollContext');
}
