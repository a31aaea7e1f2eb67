import { memo } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { isJobRunning, type IndexJobState } from '../../engine/indexing/IndexJob';
import {
  AppText,
  createThemedStyles,
  gutters,
  Highlight,
  ListGroupSection,
  spacing,
} from '../../ui';
import { JobStateBadge } from './JobStateBadge';
import { splitProgressLines, type ProgressLine } from './splitProgressLines';

const MAX_FONT_SIZE = 22;
const LINE_HEIGHT_EM = 32 / MAX_FONT_SIZE;
const LONGEST_LINE_WIDTH_EM = 13.3;
const HORIZONTAL_PADDING = spacing.xl;

/** Once the job is done, the sentence shows what a search hit looks like. */
const EXAMPLE_HIT = 'any word';

interface IndexProgressIndicatorProps {
  readonly state: IndexJobState;
  readonly percent: number;
}

/** Shows progress by highlighting a sentence. Screen readers get the percentage only. */
export const IndexProgressIndicator = memo(function IndexProgressIndicator({
  state,
  percent,
}: IndexProgressIndicatorProps) {
  const styles = useStyles();
  const lineStyle = useLineStyle();
  return (
    <ListGroupSection
      accessible
      role="progressbar"
      aria-label="Indexing progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.section}
    >
      <View aria-hidden style={styles.header}>
        <AppText variant="displayLarge" maxFontSizeMultiplier={1.3}>{`${percent}%`}</AppText>
        <JobStateBadge state={state} />
      </View>
      <View aria-hidden style={styles.lines}>
        {splitProgressLines(percent).map((line) => (
          <AppText
            key={line.text}
            variant="documentBody"
            color={state === 'done' ? 'onSurface' : 'onSurfaceVariant'}
            allowFontScaling={false}
            style={lineStyle}
          >
            <LineContent line={line} state={state} />
          </AppText>
        ))}
      </View>
    </ListGroupSection>
  );
});

/** The sentence is a graphic, so it follows the window's width instead of the font scale. */
function useLineStyle() {
  const availableWidth = useWindowDimensions().width - 2 * (gutters.card + HORIZONTAL_PADDING);
  const fontSize = Math.min(MAX_FONT_SIZE, Math.floor(availableWidth / LONGEST_LINE_WIDTH_EM));
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM) };
}

interface LineContentProps {
  readonly line: ProgressLine;
  readonly state: IndexJobState;
}

function LineContent({ line: { text, completedLength }, state }: LineContentProps) {
  const styles = useStyles();
  if (state === 'done') {
    return (
      <>
        {text.replace(EXAMPLE_HIT, '')}
        {text.endsWith(EXAMPLE_HIT) && <Highlight variant="documentBody">{EXAMPLE_HIT}</Highlight>}
      </>
    );
  }
  return (
    <>
      <Text style={isJobRunning({ state }) ? styles.runningPrefix : styles.stoppedPrefix}>
        {text.slice(0, completedLength)}
      </Text>
      {text.slice(completedLength)}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  section: {
    gap: spacing.md,
    paddingVertical: spacing.xxl,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  lines: { gap: spacing.inline },
  runningPrefix: { color: colors.onHighlight, backgroundColor: colors.highlight },
  stoppedPrefix: {
    color: colors.onSurface,
    backgroundColor: isDark ? colors.outlineVariant : colors.surfaceContainerHighest,
  },
}));
