import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IndexJobState } from '../../engine/indexing/IndexJob';
import { AppText, gutters, ListGroupSection, ProgressBar, spacing } from '../../ui';
import { JobStateBadge } from './JobStateBadge';
import { ProgressSentence, SENTENCE_SIZE_EM } from './ProgressSentence';

const HORIZONTAL_PADDING = spacing.xl;
const MAX_FONT_SIZE = 22;
/** Below this size, a bar replaces the sentence. */
const MIN_FONT_SIZE = 16;
/** The height of everything else on the screen, and the part of it that is text, at font scale 1. */
const OTHER_CONTENT_HEIGHT = 595;
const OTHER_TEXT_HEIGHT = 200;

interface IndexProgressIndicatorProps {
  readonly state: IndexJobState;
  readonly percent: number;
}

/** Shows progress by highlighting a sentence. Screen readers get the percentage only. */
export const IndexProgressIndicator = memo(function IndexProgressIndicator({
  state,
  percent,
}: IndexProgressIndicatorProps) {
  const fontSize = useSentenceFontSize();
  return (
    <ListGroupSection
      accessible
      role="progressbar"
      aria-label="Indexing progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.section, fontSize < MAX_FONT_SIZE && styles.compactSection]}
    >
      <View aria-hidden style={styles.content}>
        <View style={styles.header}>
          <AppText variant="displayLarge">{`${percent}%`}</AppText>
          <JobStateBadge state={state} />
        </View>
        {fontSize < MIN_FONT_SIZE ? (
          <ProgressBar label="Indexing progress" percent={state === 'scanning' ? null : percent} />
        ) : (
          <ProgressSentence state={state} percent={percent} fontSize={fontSize} />
        )}
      </View>
    </ListGroupSection>
  );
});

/** The sentence takes only spare space, so it never pushes the counters or an error out of view. */
function useSentenceFontSize(): number {
  const { width, height, fontScale } = useWindowDimensions();
  const spareWidth = width - 2 * (gutters.card + HORIZONTAL_PADDING);
  const spareHeight = height - OTHER_CONTENT_HEIGHT - OTHER_TEXT_HEIGHT * (fontScale - 1);
  return Math.floor(
    Math.min(
      MAX_FONT_SIZE,
      spareWidth / SENTENCE_SIZE_EM.width,
      spareHeight / SENTENCE_SIZE_EM.height,
    ),
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.xxl, paddingHorizontal: HORIZONTAL_PADDING },
  compactSection: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  content: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
