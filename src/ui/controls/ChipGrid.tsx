import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

/** The narrowest windows in which a column fits "PowerPoint" and its check mark, at font scale 1. */
const MIN_THREE_COLUMN_WIDTH = 380;
const MIN_TWO_COLUMN_WIDTH = 230;

function getColumnStyle(scaledWidth: number) {
  if (scaledWidth < MIN_TWO_COLUMN_WIDTH) {
    return styles.whole;
  }
  return scaledWidth < MIN_THREE_COLUMN_WIDTH ? styles.half : styles.third;
}

/** Three equal columns of `grid` chips, or fewer on a narrow screen or with large text. */
export function ChipGrid({ children }: { readonly children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const columnStyle = getColumnStyle(width / fontScale);
  return (
    <View style={styles.grid}>
      {Children.map(children, (chip) => (
        <View style={[styles.cell, columnStyle]}>{chip}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { paddingHorizontal: spacing.xs },
  whole: { width: '100%' },
  half: { width: '50%' },
  third: { width: '33.33%' },
});
