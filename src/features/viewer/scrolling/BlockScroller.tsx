import { useLayoutEffect, useMemo } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { BlockView } from '../blocks/BlockView';
import { getBlockWidth } from '../blocks/blockWidths';
import { ColumnHeader } from '../blocks/ColumnHeader';
import { useDocument } from '../blocks/contexts';
import { containsOffset } from '../layout/DocumentBlock';
import type { BlockWindow, WindowContent } from './createBlockWindow';
import { HorizontalScroller } from './HorizontalScroller';
import { useTargetScroll } from './useTargetScroll';

const ANCHOR_TO_FIRST_VISIBLE_BLOCK = { minIndexForVisible: 0 };

interface BlockScrollerProps {
  readonly blockWindow: BlockWindow;
  readonly content: WindowContent;
}

/**
 * Shows one generation of a block window. The blocks are in normal flow, not in a recycling list, so
 * a target's position is measured rather than estimated, and a text selection stays on its text.
 */
export function BlockScroller({ blockWindow, content }: BlockScrollerProps) {
  const { blocks, target, topBlock } = content;
  const view = useDocument();
  const { verticalRef, horizontalRef, targetRowsRef, isPositioned, handleDragStart, markedTarget } =
    useTargetScroll(blockWindow, content);
  const contentWidth = useMemo(
    () => Math.max(view.viewportWidth, ...blocks.map((block) => getBlockWidth(block, view))),
    [blocks, view],
  );
  const gridBlocks = blocks.filter((block) => block.kind === 'grid');
  const headerBlock =
    gridBlocks.findLast((block) => block.start <= topBlock.start) ?? gridBlocks[0];

  // A new scroll view starts at the top without reporting it.
  useLayoutEffect(
    () => blockWindow.updateViewport({ scrollY: 0, contentHeight: 0 }),
    [blockWindow],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const scrollY = nativeEvent.contentOffset.y;
    if (scrollY <= 0 && blocks[0]?.start !== 0) {
      // Scroll anchoring in a browser is off at offset 0, where a prepended block would move the text.
      verticalRef.current?.scrollTo({ y: 1, animated: false });
    }
    blockWindow.updateViewport({ scrollY, contentHeight: nativeEvent.contentSize.height });
  }

  return (
    <View collapsable={false} style={[styles.fill, !isPositioned && styles.hidden]}>
      <HorizontalScroller ref={horizontalRef} contentWidth={contentWidth}>
        {headerBlock && <ColumnHeader block={headerBlock} />}
        <ScrollView
          ref={verticalRef}
          testID="document-text"
          maintainVisibleContentPosition={ANCHOR_TO_FIRST_VISIBLE_BLOCK}
          // Selectable text takes the focus when it is tapped, or when a focused block is unmounted.
          scrollsChildToFocus={false}
          // The thumb would describe the window, not the document.
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onScrollBeginDrag={handleDragStart}
          onLayout={(event) =>
            blockWindow.updateViewport({ height: event.nativeEvent.layout.height })
          }
          style={styles.fill}
        >
          {blocks.map((block) => {
            const hasTarget = containsOffset(block, target.offset);
            return (
              <BlockView
                key={block.start}
                block={block}
                target={hasTarget ? markedTarget : null}
                rowsRef={hasTarget ? targetRowsRef : null}
                onHeightChange={blockWindow.setBlockHeight}
              />
            );
          })}
        </ScrollView>
      </HorizontalScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
});
