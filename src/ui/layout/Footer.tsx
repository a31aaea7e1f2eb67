import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/Button';
import type { LabeledAction } from '../LabeledAction';
import { AppText } from '../text/AppText';
import { gutters, spacing } from '../theme';
import { BottomInset } from './BottomInset';

interface FooterProps {
  /** One or two controls of size `footer`. */
  readonly children: ReactNode;
  /** A text button above the row. */
  readonly link?: LabeledAction;
  /** A note below the row. */
  readonly caption?: string;
}

/** The row of main actions at the bottom of a screen or a sheet. Includes the bottom inset. */
export function Footer({ children, link, caption }: FooterProps) {
  return (
    <View style={styles.footer}>
      {link && <Button {...link} variant="text" style={styles.link} />}
      <View style={styles.row}>{children}</View>
      {caption !== undefined && (
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.caption}>
          {caption}
        </AppText>
      )}
      <BottomInset />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: gutters.card, paddingTop: spacing.md },
  link: { alignSelf: 'center', marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  caption: { marginTop: spacing.md, textAlign: 'center' },
});
