import { Text, View } from 'react-native';

import { isJobRunning, type IndexJobState } from '../../engine/indexing/IndexJob';
import { AppText, createThemedStyles, Highlight } from '../../ui';
import { splitProgressLines, type ProgressLine } from './splitProgressLines';

const LINE_HEIGHT_EM = 1.45;
const LINE_GAP_EM = 0.27;

/** The size of the five lines, in multiples of the font size. */
export const SENTENCE_SIZE_EM = { width: 13.3, height: 5 * LINE_HEIGHT_EM + 4 * LINE_GAP_EM };

/** Once the job is done, the sentence shows what a search hit looks like. */
const EXAMPLE_HIT = 'any word';

interface ProgressSentenceProps {
  readonly state: IndexJobState;
  readonly percent: number;
  /** In dp. The sentence is a graphic, so the font scale does not apply. */
  readonly fontSize: number;
}

export function ProgressSentence({ state, percent, fontSize }: ProgressSentenceProps) {
  return (
    <View style={{ gap: Math.round(fontSize * LINE_GAP_EM) }}>
      {splitProgressLines(percent).map((line) => (
        <AppText
          key={line.text}
          variant="documentBody"
          color={state === 'done' ? 'onSurface' : 'onSurfaceVariant'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM) }}
        >
          <LineContent line={line} state={state} />
        </AppText>
      ))}
    </View>
  );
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
  runningPrefix: { color: colors.onHighlight, backgroundColor: colors.highlight },
  stoppedPrefix: {
    color: colors.onSurface,
    backgroundColor: isDark ? colors.outlineVariant : colors.surfaceContainerHighest,
  },
}));
