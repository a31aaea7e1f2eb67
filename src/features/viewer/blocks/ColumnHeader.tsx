import { View } from 'react-native';

import { AppText, createThemedStyles } from '../../../ui';
import type { BlockOfKind } from '../layout/DocumentBlock';
import { formatColumnName } from '../layout/gridColumns';
import { getColumnBounds, getGutterWidth } from './blockWidths';
import { useDocument, useHorizontalScroll } from './contexts';
import { PinnedView } from './PinnedView';

const HEADER_HEIGHT = 29;

/** The column letters of the sheet that `block` is part of. */
export function ColumnHeader({ block }: { readonly block: BlockOfKind<'grid'> }) {
  const styles = useStyles();
  const view = useDocument();
  const { isNearViewport } = useHorizontalScroll();
  const gutterWidth = getGutterWidth(view);

  return (
    <View style={[styles.header, { height: Math.round(HEADER_HEIGHT * view.fontScale) }]}>
      <PinnedView style={[styles.cell, { width: gutterWidth }]} />
      {getColumnBounds(block, view).map(
        (bounds, columnIndex) =>
          isNearViewport(bounds) && (
            <View
              key={columnIndex}
              style={[styles.cell, { left: gutterWidth + bounds.left, width: bounds.width }]}
            >
              <AppText variant="labelMedium" color="onSurfaceVariant">
                {formatColumnName(columnIndex)}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLow,
  },
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderEndWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLow,
  },
}));
