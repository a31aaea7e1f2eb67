import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { InsetPressable } from '../controls/InsetPressable';
import { formatNumber } from '../format';
import { Icon } from '../Icon';
import { AppText } from '../text/AppText';
import { fontFamilies, iconSizes, radii, spacing, type ColorPair } from '../theme';

const CURRENT_COLORS: ColorPair = {
  background: 'secondaryContainer',
  foreground: 'onSecondaryContainer',
};

const ANCESTOR_COLORS = {
  path: { background: 'transparent', foreground: 'onSurfaceVariant' },
  query: { background: 'surfaceBright', foreground: 'onSurface' },
} satisfies Record<string, ColorPair>;

interface BreadcrumbSegment {
  readonly label: string;
  readonly count?: number;
}

interface BreadcrumbProps<Segment> {
  readonly segments: readonly Segment[];
  /** Not called for the last segment, which is the current one. */
  readonly onSelect: (segment: Segment, index: number) => void;
  /** `path` spans the screen. `query` draws every segment as a chip, and fills the rest of a row. */
  readonly variant?: keyof typeof ANCESTOR_COLORS;
}

/** Scrolls horizontally, and keeps the last segment in view. */
export function Breadcrumb<Segment extends BreadcrumbSegment>({
  segments,
  onSelect,
  variant = 'path',
}: BreadcrumbProps<Segment>) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const isPath = variant === 'path';
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={isPath && styles.pathScrollView}
      contentContainerStyle={[styles.content, !isPath && styles.queryContent]}
    >
      {segments.map((segment, index) => {
        const isCurrent = index === segments.length - 1;
        const { background, foreground } = isCurrent ? CURRENT_COLORS : ANCESTOR_COLORS[variant];
        return (
          <Fragment key={index}>
            {index > 0 && <Icon icon={ChevronRight} size={iconSizes.small} />}
            <InsetPressable
              disabled={isCurrent}
              onPress={() => onSelect(segment, index)}
              backgroundColor={background}
              shapeStyle={[
                styles.segment,
                styles[variant],
                isPath && isCurrent && styles.currentPath,
              ]}
            >
              <AppText
                variant="labelLarge"
                color={foreground}
                numberOfLines={1}
                style={styles.label}
              >
                {segment.label}
              </AppText>
              {segment.count !== undefined && (
                <AppText color={foreground} style={styles.count}>
                  {formatNumber(segment.count)}
                </AppText>
              )}
            </InsetPressable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the padding of the bar above.
  pathScrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginTop: -spacing.inline,
    marginBottom: spacing.sm,
  },
  content: { alignItems: 'center', paddingHorizontal: spacing.sm },
  queryContent: { gap: spacing.sm },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inline,
  },
  path: { minHeight: 36, paddingHorizontal: spacing.sm, borderRadius: radii.full },
  currentPath: { marginHorizontal: spacing.sm, paddingHorizontal: 14 },
  query: { minHeight: 32, paddingHorizontal: spacing.md, borderRadius: radii.chip },
  label: { maxWidth: 220 },
  count: { fontFamily: fontFamilies.sansMedium },
});
