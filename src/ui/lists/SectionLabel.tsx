import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { AppText } from '../text/AppText';
import { gutters, spacing } from '../theme';

interface SectionLabelProps {
  readonly children: string;
  /** Above a `ListGroup`, above rows in a `ContentPane`, or inside a `ListGroupSection`. */
  readonly placement?: 'group' | 'pane' | 'section';
  readonly style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, placement = 'group', style }: SectionLabelProps) {
  return (
    <AppText role="heading" variant="labelLarge" color="primary" style={[styles[placement], style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: gutters.heading },
  pane: { paddingTop: spacing.xl, paddingBottom: spacing.sm, paddingHorizontal: gutters.row },
  section: { marginTop: -spacing.xxs, paddingBottom: 10 },
});
