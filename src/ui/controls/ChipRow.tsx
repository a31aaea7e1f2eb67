import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { gutters, spacing } from '../theme';

/** One row of chips that scrolls horizontally. */
export function ChipRow({ children }: { readonly children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: gutters.row },
});
