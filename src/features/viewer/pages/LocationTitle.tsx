import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, iconSizes, MIN_TOUCH_TARGET, radii, RipplePressable, spacing } from '../../../ui';
import { useDocument } from '../blocks/contexts';
import type { BlockWindow } from '../scrolling/createBlockWindow';
import { ToolbarTitle } from '../ViewerToolbar';
import { formatLocation } from './pageLabels';
import { PageSheet } from './PageSheet';

interface LocationTitleProps {
  readonly blockWindow: BlockWindow;
  readonly onSelectOffset: (offset: number) => void;
}

/** Follows the scroll position. In a document of several pages it opens the list of pages. */
export function LocationTitle({ blockWindow: { store }, onSelectOffset }: LocationTitleProps) {
  const { outline, pageKind } = useDocument();
  const pageNumber = useStore(store, ({ location }) => location?.pageNumber);
  const label = useStore(store, ({ location }) =>
    location ? formatLocation(outline, pageKind, location) : '',
  );
  const [isSheetMounted, setIsSheetMounted] = useState(false);

  if (!pageKind || outline.pages.length < 2) {
    return <ToolbarTitle>{label}</ToolbarTitle>;
  }
  return (
    <>
      <RipplePressable
        accessibilityHint={`Opens the list of ${pageKind}s`}
        onPress={() => setIsSheetMounted(true)}
        style={styles.selector}
      >
        <ToolbarTitle>{label}</ToolbarTitle>
        <Icon icon={ChevronDown} size={iconSizes.button} color="onSurface" />
      </RipplePressable>
      {isSheetMounted && (
        <PageSheet
          outline={outline}
          pageKind={pageKind}
          currentPageNumber={pageNumber}
          onSelectPage={(page) => onSelectOffset(page.startOffset)}
          onClosed={() => setIsSheetMounted(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: {
    minHeight: MIN_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
