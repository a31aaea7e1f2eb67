import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { PageKind } from '../../../engine/extraction/Format';
import type { DocumentOutline, DocumentPage } from '../../../engine/storage/IndexReader';
import {
  AppText,
  BottomSheet,
  gutters,
  ListGroup,
  ListItem,
  spacing,
  TextField,
} from '../../../ui';
import { formatNumber, formatPageLabel } from '../../../ui/format';
import { listPageOptions } from './listPageOptions';

const ROW_HEIGHT = 56;
/** The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 7.5;
const MIN_FILTERED_PAGE_COUNT = 16;
const ROW_COUNT_ABOVE_CURRENT_PAGE = 3;

interface PageListProps {
  readonly outline: DocumentOutline;
  readonly pageKind: PageKind;
  readonly currentPageNumber: number | null | undefined;
  readonly onSelectPage: (page: DocumentPage) => void;
}

export function PageSheet({
  onSelectPage,
  onClosed,
  ...listProps
}: PageListProps & { readonly onClosed: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = () => setIsOpen(false);

  function selectPage(page: DocumentPage): void {
    onSelectPage(page);
    closeSheet();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={closeSheet}>
      {/* A modal is a separate Android window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView>
        <BottomSheet
          title={`Go to ${listProps.pageKind}`}
          isScrollable={false}
          isOpen={isOpen}
          onRequestClose={closeSheet}
          onClosed={onClosed}
        >
          <PageList {...listProps} onSelectPage={selectPage} />
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function PageList({ outline, pageKind, currentPageNumber, onSelectPage }: PageListProps) {
  const { pages } = outline;
  const { fontScale } = useWindowDimensions();
  const [filterText, setFilterText] = useState('');
  const options = useMemo(() => listPageOptions(outline, filterText), [outline, filterText]);
  const hasLabels = pages.some((page) => page.label !== null);
  const currentIndex = options.findIndex((page) => page.pageNumber === currentPageNumber);
  const isScrolled = filterText === '' && pages.length > MAX_VISIBLE_ROW_COUNT;
  const rowHeight = ROW_HEIGHT * Math.max(1, fontScale);
  const listHeight =
    Math.min(pages.length, MAX_VISIBLE_ROW_COUNT) * (rowHeight + spacing.xxs) - spacing.xxs;

  function selectFirstOption(): void {
    const page = options.find((option) => option.hasText);
    if (page && filterText !== '') {
      onSelectPage(page);
    }
  }

  return (
    <>
      {pages.length >= MIN_FILTERED_PAGE_COUNT && (
        <View style={styles.field}>
          <TextField
            label={hasLabels ? 'Number or title' : `Number, 1 to ${formatNumber(pages.length)}`}
            inputMode={hasLabels ? 'text' : 'numeric'}
            enterKeyHint="go"
            autoCorrect={false}
            value={filterText}
            errorMessage={options.length === 0 ? `There’s no such ${pageKind}.` : undefined}
            onChangeText={setFilterText}
            onSubmitEditing={selectFirstOption}
          />
        </View>
      )}
      <ListGroup role="radiogroup" style={[styles.list, { height: listHeight }]}>
        <FlashList
          key={filterText}
          data={options}
          initialScrollIndex={
            isScrolled ? Math.max(0, currentIndex - ROW_COUNT_ABOVE_CURRENT_PAGE) : null
          }
          keyboardShouldPersistTaps="handled"
          keyExtractor={(page) => String(page.pageNumber)}
          ItemSeparatorComponent={RowGap}
          renderItem={({ item: page }) => (
            <ListItem
              control="radio"
              title={page.label ?? formatPageLabel(pageKind, page.pageNumber)}
              value={
                <AppText color="onSurfaceVariant">
                  {page.hasText ? page.label && formatNumber(page.pageNumber) : 'No text'}
                </AppText>
              }
              isChecked={page.pageNumber === currentPageNumber}
              isDisabled={!page.hasText}
              onPress={() => onSelectPage(page)}
              style={{ minHeight: rowHeight }}
            />
          )}
        />
      </ListGroup>
    </>
  );
}

function RowGap() {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: gutters.card, paddingBottom: spacing.md },
  list: { flexShrink: 1 },
  rowGap: { height: spacing.xxs },
});
