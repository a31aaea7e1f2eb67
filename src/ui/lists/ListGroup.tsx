import { createContext, use } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { createThemedStyles, gutters, radii, spacing } from '../theme';

const ItemStyleContext = createContext<ViewStyle | null>(null);

/** The background and radius of an item in the enclosing `ListGroup`; `null` outside one. */
export function useGroupItemStyle(): ViewStyle | null {
  return use(ItemStyleContext);
}

interface ListGroupProps extends ViewProps {
  /** The surface behind the group, which decides the color of its items. */
  readonly placement?: 'window' | 'pane';
}

/** A rounded card of `ListItem` and `ListGroupSection` children, with its own side margins. */
export function ListGroup({ placement = 'window', style, ...viewProps }: ListGroupProps) {
  const itemStyles = useItemStyles();
  return (
    <ItemStyleContext value={itemStyles[placement]}>
      <View {...viewProps} style={[styles.group, style]} />
    </ItemStyleContext>
  );
}

/** A padded item of a `ListGroup` with arbitrary content. */
export function ListGroupSection({ style, ...viewProps }: ViewProps) {
  const itemStyle = useGroupItemStyle();
  return <View {...viewProps} style={[itemStyle, styles.section, style]} />;
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.xxs,
    marginHorizontal: gutters.card,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  section: { padding: spacing.lg },
});

const useItemStyles = createThemedStyles(({ colors }) => ({
  window: { borderRadius: radii.groupItem, backgroundColor: colors.surfaceBright },
  pane: { borderRadius: radii.groupItem, backgroundColor: colors.surfaceContainerLow },
}));
