import { StyleSheet, View } from 'react-native';

import { getFileType } from '../../engine/extraction/formatRegistry';
import type { FileType } from '../../engine/fileTypes';
import { formatBadgeLabel } from '../format';
import { AppText } from '../text/AppText';
import { useTheme, type ColorToken } from '../theme';

const TINTS = {
  pdf: 'filePdf',
  word: 'fileDocument',
  odt: 'fileDocument',
  excel: 'fileSpreadsheet',
  powerpoint: 'filePresentation',
  epub: 'fileEbook',
  html: 'fileCode',
  code: 'fileCode',
  text: 'fileText',
  other: 'fileText',
} as const satisfies Record<FileType, ColorToken>;

export const FILE_BADGE_SHAPE = {
  width: 34,
  height: 38,
  borderRadius: 6,
  borderTopRightRadius: 15,
};

/** Repeats the name's extension, so screen readers skip it and its label does not scale. */
export function FileTypeBadge({ fileName }: { readonly fileName: string }) {
  const { colors } = useTheme();
  const tint = TINTS[getFileType(fileName)];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[`${tint}Container`] }]}>
      <AppText variant="labelSmall" color={tint} allowFontScaling={false} numberOfLines={1}>
        {formatBadgeLabel(fileName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...FILE_BADGE_SHAPE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 7,
  },
});
