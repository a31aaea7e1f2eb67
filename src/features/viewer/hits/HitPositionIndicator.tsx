import { useMemo } from 'react';
import { View } from 'react-native';

import type { TextRange } from '../../../engine/analysis/TextChunk';
import { createThemedStyles, radii, spacing } from '../../../ui';
import { listOccupiedSlots } from './hitRanges';

export const HIT_INDICATOR_WIDTH = 24;

/** A slot is 1% of the track, about the height of a mark. */
const SLOT_COUNT = 100;

interface HitPositionIndicatorProps {
  readonly hits: readonly TextRange[];
  readonly activeHit: TextRange | undefined;
  readonly textLength: number;
}

export function HitPositionIndicator({ hits, activeHit, textLength }: HitPositionIndicatorProps) {
  const styles = useStyles();
  const runs = useMemo(() => listOccupiedSlots(hits, textLength, SLOT_COUNT), [hits, textLength]);
  const [activeRun] = listOccupiedSlots(activeHit ? [activeHit] : [], textLength, SLOT_COUNT);

  return (
    <View aria-hidden style={styles.indicator}>
      <View style={styles.track} />
      {runs.map(({ firstSlot, lastSlot }) => (
        <View
          key={firstSlot}
          style={[styles.mark, { top: `${firstSlot}%`, height: `${lastSlot - firstSlot + 1}%` }]}
        />
      ))}
      {activeRun && (
        <View style={[styles.mark, styles.activeMark, { top: `${activeRun.firstSlot}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    top: spacing.lg,
    bottom: spacing.lg,
    end: 0,
    width: HIT_INDICATOR_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  track: {
    flex: 1,
    width: 4,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceContainerHighest,
  },
  mark: {
    position: 'absolute',
    width: 12,
    minHeight: 6,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.highlightOutline,
    backgroundColor: colors.highlight,
  },
  activeMark: { width: 16, height: 10, marginTop: -2, backgroundColor: colors.activeHighlight },
}));
