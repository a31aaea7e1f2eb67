import { Pressable, StyleSheet } from 'react-native';

/** Receives presses outside an overlay. Screen readers skip it and start on the overlay's title. */
export function Backdrop({ onPress }: { readonly onPress: () => void }) {
  return (
    <Pressable
      testID="backdrop"
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      onPress={() => onPress()}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
