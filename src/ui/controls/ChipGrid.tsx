import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

/** The narrowest window in which a third of a group fits "PowerPoint" and its check mark. */
const MIN_THREE_COLUMN_WIDTH = 380;

/** Three equal columns of `grid` chips, or two on a narrow screen or with large text. */
export function ChipGrid({ children }: { readonly children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const columnStyle = width / fontScale < MIN_THREE_COLUMN_WIDTH ? styles.half : styles.third;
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
  half: { width: '50%' },
  third: { width: '33.33%' },
});
