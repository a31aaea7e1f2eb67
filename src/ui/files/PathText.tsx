import { StyleSheet, View } from 'react-native';

import { shortenPath } from '../format';
import { AppText } from '../text/AppText';
import { useIsCompact, type ColorToken, type TextVariant } from '../theme';

/** About as many characters as fit under a file name in a row. */
const MAX_LINE_LENGTH = 46;
const MAX_COMPACT_LINE_LENGTH = 38;

interface PathTextProps {
  /** A result of `formatDirectoryPath`. */
  readonly path: string;
  /** Follows the path and never truncates, as in "412 KB · Jan 4". */
  readonly details?: string;
  readonly variant?: TextVariant;
  readonly color?: ColorToken;
}

/** One line that truncates at the start: first by whole segments, then by characters. */
export function PathText({
  path,
  details = '',
  variant = 'bodySmall',
  color = 'onSurfaceVariant',
}: PathTextProps) {
  const maxLineLength = useIsCompact() ? MAX_COMPACT_LINE_LENGTH : MAX_LINE_LENGTH;
  const lineProps = { variant, color, numberOfLines: 1 };
  return (
    <View style={styles.row}>
      <AppText {...lineProps} ellipsizeMode="head" style={styles.path}>
        {shortenPath(path, maxLineLength - details.length)}
      </AppText>
      {details !== '' && <AppText {...lineProps} style={styles.details}>{`· ${details}`}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: 3 },
  path: { flexShrink: 1 },
  details: { flexShrink: 0 },
});
