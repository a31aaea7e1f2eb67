import { useEffect, useRef, useState } from 'react';
import type { ScrollViewInstance, ViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getGutterWidth } from '../blocks/blockWidths';
import { useDocument, type DocumentView } from '../blocks/contexts';
import { containsOffset } from '../layout/DocumentBlock';
import type { HorizontalBounds } from '../layout/gridColumns';
import type { BlockWindow, WindowContent } from './createBlockWindow';

/** Leaves the target's line in the upper third even if its marker is a line off. */
const TARGET_VIEWPORT_FRACTION = 0.24;
const MAX_TARGET_VIEWPORT_FRACTION = 0.32;
/** The part of the spare width that goes before the marker, where a row has its labels. */
const LEADING_WIDTH_FRACTION = 0.75;
/**
 * A smooth scroll reports no end. If blocks above the viewport were removed while it still ran, it
 * would overshoot by their height.
 */
const SCROLL_TIMEOUT_MS = 1000;

interface Bounds extends HorizontalBounds {
  readonly top: number;
}

/** Scrolls to each target once, when its marker has been laid out. */
export function useTargetScroll(blockWindow: BlockWindow, { blocks, target }: WindowContent) {
  const view = useDocument();
  const isMotionReduced = useReducedMotion();
  const verticalRef = useRef<ScrollViewInstance>(null);
  const horizontalRef = useRef<ScrollViewInstance>(null);
  const targetRowsRef = useRef<ViewInstance>(null);
  const [reachedTargetId, setReachedTargetId] = useState<number | null>(null);

  useEffect(() => {
    if (reachedTargetId === null) {
      return undefined;
    }
    const timer = setTimeout(() => blockWindow.finishMove(reachedTargetId), SCROLL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockWindow, reachedTargetId]);

  async function scrollToMarker(marker: ViewInstance): Promise<void> {
    const scrollView = verticalRef.current;
    const contentView = scrollView?.getInnerViewRef();
    if (!scrollView || !contentView || !targetRowsRef.current || reachedTargetId === target.id) {
      return;
    }
    const [markerBounds, rowsBounds, viewportHeight] = await Promise.all([
      measureBounds(marker, contentView),
      measureBounds(targetRowsRef.current, contentView),
      measureHeight(scrollView),
    ]);
    const targetBlock = blocks.find((block) => containsOffset(block, target.offset));
    const pageTop = targetBlock?.isPageStart ? rowsBounds.top : null;
    const y = getScrollY(markerBounds.top, pageTop, viewportHeight);
    const animated = reachedTargetId !== null && !isMotionReduced;

    scrollView.scrollTo({ y, animated });
    horizontalRef.current?.scrollTo({ x: getScrollX(markerBounds, view), animated });
    setReachedTargetId(target.id);
  }

  return {
    verticalRef,
    horizontalRef,
    targetRowsRef,
    isPositioned: reachedTargetId !== null || target.offset === 0,
    /** A drag ends the smooth scroll, so the window can slide at once. */
    handleDragStart: () => {
      if (reachedTargetId !== null) {
        blockWindow.finishMove(reachedTargetId);
      }
    },
    markedTarget: {
      ...target,
      onMarkerLayout: (marker: ViewInstance) => void scrollToMarker(marker),
    },
  };
}

/** Shows the start of the page if that leaves the marker in the upper third. */
function getScrollY(markerTop: number, pageTop: number | null, viewportHeight: number): number {
  return pageTop !== null && markerTop - pageTop <= viewportHeight * MAX_TARGET_VIEWPORT_FRACTION
    ? pageTop
    : Math.max(0, markerTop - viewportHeight * TARGET_VIEWPORT_FRACTION);
}

/** Shows the start of the row if the marker fits too, and else the text around the marker. */
function getScrollX({ left, width }: HorizontalBounds, view: DocumentView): number {
  if (left + width <= view.viewportWidth) {
    return 0;
  }
  const gutterWidth = getGutterWidth(view);
  return (
    left -
    gutterWidth -
    Math.max(0, (view.viewportWidth - gutterWidth - width) * LEADING_WIDTH_FRACTION)
  );
}

function measureBounds(view: ViewInstance, ancestor: ViewInstance): Promise<Bounds> {
  return new Promise((resolve) => {
    view.measureLayout(ancestor, (left, top, width) => resolve({ left, top, width }));
  });
}

function measureHeight(view: ScrollViewInstance): Promise<number> {
  return new Promise((resolve) => {
    view.measure((_left, _top, _width, height) => resolve(height));
  });
}
