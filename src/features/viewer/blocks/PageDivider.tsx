import { View } from 'react-native';

import { AppText, createThemedStyles, gutters, spacing } from '../../../ui';
import type { DocumentBlock } from '../layout/DocumentBlock';
import { findPage, findPageTitle, findTitleRow, formatPagePosition } from '../pages/pageLabels';
import { ColumnHeader } from './ColumnHeader';
import { useDocument } from './contexts';
import { PinnedView } from './PinnedView';

/** Precedes `block`, the first of its page. */
export function PageDivider({ block }: { readonly block: DocumentBlock }) {
  const styles = useStyles();
  const { outline, pageKind, viewportWidth } = useDocument();
  const page = findPage(outline, block.pageNumber);
  const title =
    pageKind && page && findTitleRow(outline, block)
      ? formatPagePosition(outline, pageKind, page)
      : findPageTitle(outline, pageKind, block.pageNumber);

  return (
    <>
      <PinnedView
        style={[
          styles.divider,
          block.kind !== 'prose' && styles.sheetDivider,
          { width: viewportWidth },
        ]}
      >
        <View style={styles.rule} />
        <AppText
          role="heading"
          variant="labelMedium"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.rule} />
      </PinnedView>
      {block.kind === 'grid' && (
        <View style={styles.columnHeader}>
          <ColumnHeader block={block} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingStart: gutters.document,
    paddingEnd: gutters.document + spacing.md,
  },
  sheetDivider: {
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
    paddingEnd: gutters.document,
  },
  rule: { flexGrow: 1, minWidth: spacing.lg, height: 1, backgroundColor: colors.outlineVariant },
  title: { flexShrink: 1 },
  columnHeader: { borderTopWidth: 1, borderColor: colors.outlineVariant },
}));
