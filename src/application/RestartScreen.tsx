import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { UnsupportedSchemaError } from '../database/runMigrations';
import { DatabaseError } from '../ports/Database';
import { createThemedStyles, EmptyState } from '../ui';

interface RestartScreenProps {
  readonly error: unknown;
  readonly onRestart: () => void;
}

/** Uses no context, because a provider can be the component that failed. */
export function RestartScreen({ error, onRestart }: RestartScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        {...describeError(error)}
        action={{ label: 'Restart', icon: RotateCw, onPress: onRestart }}
      />
    </View>
  );
}

/** Names the causes that a restart alone does not remove. */
function describeError(error: unknown): { title: string; message: string } {
  if (error instanceof UnsupportedSchemaError) {
    return {
      title: 'Update the app',
      message: 'Your index and settings are safe, but they were saved by a newer version.',
    };
  }
  if (error instanceof DatabaseError) {
    // SQLite also reports a full disk as an I/O error, when it cannot create a file.
    return error.code === 'disk-full'
      ? {
          title: 'Your phone is out of space',
          message: 'Your files are safe.\nFree up some space, then restart.',
        }
      : {
          title: 'The app couldn’t start',
          message: 'Your files are safe. Check that your phone has free space, then restart.',
        };
  }
  return {
    title: 'Something went wrong',
    message: 'Your files, index and settings are safe.\nRestart the app to carry on.',
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceContainer },
}));
