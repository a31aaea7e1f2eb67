import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../text/AppText';
import { gutters, spacing } from '../theme';

interface TabHeaderProps {
  readonly title: string;
  readonly actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="headlineMedium" style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: gutters.row,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
});
