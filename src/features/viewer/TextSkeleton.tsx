import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, gutters, radii, spacing } from '../../ui';

/** Most files open sooner, and a placeholder would only flash. */
const DELAY_MS = 200;

const LINE_WIDTHS_BY_PARAGRAPH = [
  ['42%'],
  ['100%', '94%', '98%', '36%'],
  ['97%', '100%', '91%', '58%'],
  ['95%', '99%', '44%'],
] as const;

/** Each step of opening a file mounts its own skeleton, which replaces a visible one without delay. */
let visibleSkeletonCount = 0;

function useIsSkeletonVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => visibleSkeletonCount > 0);
  useEffect(() => {
    if (!isVisible) {
      const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
      return () => clearTimeout(timer);
    }
    visibleSkeletonCount += 1;
    return () => {
      visibleSkeletonCount -= 1;
    };
  }, [isVisible]);
  return isVisible;
}

export function TextSkeleton() {
  const styles = useStyles();
  const isVisible = useIsSkeletonVisible();

  if (!isVisible) {
    return null;
  }
  return (
    <View accessible role="progressbar" aria-label="Opening the file" style={styles.skeleton}>
      {LINE_WIDTHS_BY_PARAGRAPH.map((lineWidths, index) => (
        <View key={index} style={styles.paragraph}>
          {lineWidths.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: spacing.xxxl, paddingTop: spacing.xxxl, paddingHorizontal: gutters.document },
  paragraph: { gap: 14 },
  line: { height: 14, borderRadius: radii.full, backgroundColor: colors.surfaceContainer },
}));
