import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { createThemedStyles, EmptyState } from '../ui';

/** Uses no context, because a provider can be the component that failed. */
export function RestartScreen({ onRestart }: { readonly onRestart: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title="Something went wrong"
        message={'Your files, index and settings are safe.\nRestart the app to carry on.'}
        action={{ label: 'Restart', icon: RotateCw, onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceContainer },
}));
