import { StyleSheet } from 'react-native';

import { gutters, radii, spacing } from '../../../ui';

const HIGHLIGHT_INSET = spacing.inline;

export const rowStyles = StyleSheet.create({
  /** Insets the row's background without moving its content. */
  highlighted: {
    marginHorizontal: HIGHLIGHT_INSET,
    paddingStart: gutters.row - HIGHLIGHT_INSET,
    borderRadius: radii.card,
  },
  highlightedDirectory: { paddingEnd: gutters.row - HIGHLIGHT_INSET },
});
