import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { createThemedStyles, radii } from '../theme';

/** Marks a control that needs a higher subscription level. */
export function LockBadge() {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon icon={Lock} size={10} strokeWidth={3} color="onSecondaryContainer" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.secondaryContainer,
  },
}));
