import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addDirectionMarks, shortenPath } from '../format';
import { AppText } from '../text/AppText';
import { typography, type ColorToken, type TextVariant } from '../theme';

/** As a fraction of the font size. */
const AVERAGE_CHARACTER_WIDTH = 0.54;
/** The margins, badge and end control of a file's row. */
const ROW_RESERVED_WIDTH = 112;
/** A wider window is no measure of the line, which can be in a dialog or a sheet. */
const MAX_WINDOW_WIDTH = 412;

interface PathTextProps {
  /** A result of `formatDirectoryPath`. */
  readonly path: string;
  /** Follows the path and never truncates, as in "412 KB · Jan 4". */
  readonly details?: string;
  /** The part of the window's width that the line cannot use. */
  readonly reservedWidth?: number;
  readonly variant?: TextVariant;
  readonly color?: ColorToken;
}

/** One line that truncates at the start: first by whole segments, then by characters. */
export function PathText({
  path,
  details = '',
  reservedWidth = ROW_RESERVED_WIDTH,
  variant = 'bodySmall',
  color = 'onSurfaceVariant',
}: PathTextProps) {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = typography[variant].fontSize * fontScale * AVERAGE_CHARACTER_WIDTH;
  const maxLineLength = (Math.min(width, MAX_WINDOW_WIDTH) - reservedWidth) / characterWidth;
  const lineProps = { variant, color, numberOfLines: 1 };
  return (
    <View style={styles.row}>
      <AppText {...lineProps} ellipsizeMode="head" style={styles.path}>
        {addDirectionMarks(shortenPath(path, maxLineLength - details.length))}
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
