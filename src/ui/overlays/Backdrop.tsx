import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Android's longest interval between the taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Receives presses outside an overlay. Screen readers skip it and start on the overlay's title. */
export function Backdrop({ onPress }: { readonly onPress: () => void }) {
  // The second tap of a double tap must not close the overlay that the first one opened.
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Pressable
      testID="backdrop"
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      disabled={!isEnabled}
      onPress={() => onPress()}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
