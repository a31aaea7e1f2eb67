import { range } from 'es-toolkit/math';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonRow, spacing } from '../../../ui';

/** Most listings arrive sooner, and then no placeholder flashes. */
const DELAY_MS = 200;
const ROW_COUNT = 8;

export function ListingSkeleton() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible aria-label="Loading" aria-busy style={styles.rows}>
      {isVisible &&
        range(ROW_COUNT).map((rowIndex) => <SkeletonRow key={rowIndex} hasSnippet={false} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingTop: spacing.sm },
});
