import { StyleSheet, View } from 'react-native';

import type { TextRange } from '../../engine/analysis/TextChunk';
import { isRightToLeft, LEFT_TO_RIGHT_MARK, shiftRanges } from '../format';
import { HighlightedText } from '../text/HighlightedText';
import type { TextVariant } from '../theme';
import { findSuffixOffset } from './findSuffixOffset';

const NO_BREAK_SPACE = '\u00A0';

interface FileNameTextProps {
  readonly name: string;
  readonly highlights?: readonly TextRange[];
  readonly variant?: TextVariant;
}

/** One line that truncates in the middle. A long name is a shrinking prefix and a fixed suffix. */
export function FileNameText({ name, highlights = [], variant = 'titleSmall' }: FileNameTextProps) {
  const lineProps = { variant, numberOfLines: 1 };
  const suffixOffset = findSuffixOffset(name);

  if (suffixOffset === null) {
    // In a right-to-left paragraph, the extension would be left of the name.
    const prefix = isRightToLeft(name) ? LEFT_TO_RIGHT_MARK : '';
    return (
      <HighlightedText
        {...lineProps}
        text={prefix + name}
        highlights={shiftRanges(highlights, prefix.length)}
        ellipsizeMode="middle"
        style={styles.shrinkingText}
      />
    );
  }

  // An ordinary space has no width at either end of a line.
  const text = name.replaceAll(' ', NO_BREAK_SPACE);
  return (
    <View collapsable={false} aria-label={name} style={styles.row}>
      <HighlightedText
        {...lineProps}
        aria-hidden
        text={text.slice(0, suffixOffset)}
        highlights={highlights}
        style={styles.shrinkingText}
      />
      <HighlightedText
        {...lineProps}
        aria-hidden
        text={text.slice(suffixOffset)}
        highlights={shiftRanges(highlights, -suffixOffset)}
        ellipsizeMode="head"
        style={styles.suffix}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  shrinkingText: { flexShrink: 1, textAlign: 'left' },
  suffix: { flexShrink: 0, maxWidth: '70%' },
});
