import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { RipplePressable } from '../controls/RipplePressable';
import { formatJobStatus, getProgressPercent, type JobStatusInput } from '../format';
import { AppText } from '../text/AppText';
import { createThemedStyles, gutters, iconSizes, MIN_TOUCH_TARGET, radii, spacing } from '../theme';
import { ProgressBar } from './ProgressBar';

interface IndexStatusBarProps {
  readonly job: JobStatusInput;
  readonly onOpen: () => void;
  readonly onPause: () => void;
  readonly onResume: () => void;
}

/** Renders nothing unless `job` is scanning, extracting or paused. Has a `Banner`'s margins. */
export function IndexStatusBar({ job, onOpen, onPause, onResume }: IndexStatusBarProps) {
  const styles = useStyles();
  const status = formatJobStatus(job);
  if (status === null) {
    return null;
  }

  const isPaused = job.state === 'paused';
  const buttonProps = isPaused
    ? { icon: Play, label: 'Resume indexing', onPress: onResume }
    : { icon: Pause, label: 'Pause indexing', onPress: onPause };
  return (
    <View style={styles.container}>
      <RipplePressable aria-label={`${status}, show progress`} onPress={onOpen} style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="labelLarge">{status}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {isPaused ? 'Some files aren’t read yet' : 'More matches may appear'}
          </AppText>
        </View>
        <ProgressBar
          label="Indexing progress"
          percent={job.state === 'scanning' ? null : getProgressPercent(job)}
        />
      </RipplePressable>
      <View style={styles.button}>
        <IconButton {...buttonProps} color="primary" iconSize={iconSizes.medium} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { justifyContent: 'center', marginHorizontal: gutters.card, marginBottom: spacing.sm },
  card: {
    minHeight: 56,
    justifyContent: 'center',
    gap: spacing.inline,
    paddingStart: spacing.lg,
    paddingEnd: MIN_TOUCH_TARGET + spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceBright,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  button: { position: 'absolute', end: spacing.xs },
}));
