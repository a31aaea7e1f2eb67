import Lock from 'lucide-react-native/icons/lock';
import { useWindowDimensions, View } from 'react-native';

import {
  AppText,
  createThemedStyles,
  EmptyState,
  ListGroup,
  ListItem,
  radii,
  useAnnouncement,
} from '../../ui';

const TITLE = 'File access is still off';
const STEPS = [
  'Tap Try again to open settings',
  'Switch on access to all files',
  'Come back to this app',
];
const STEP_BADGE_SIZE = 28;

export function AccessDeniedNotice() {
  useAnnouncement(TITLE);

  return (
    <EmptyState
      tone="error"
      icon={Lock}
      title={TITLE}
      message="Without it, the app can’t read your files, so there is nothing to search."
    >
      <ListGroup>
        {STEPS.map((step, stepIndex) => (
          <ListItem key={step} leading={<StepBadge stepNumber={stepIndex + 1} />} title={step} />
        ))}
      </ListGroup>
    </EmptyState>
  );
}

function StepBadge({ stepNumber }: { readonly stepNumber: number }) {
  const styles = useStyles();
  const size = STEP_BADGE_SIZE * useWindowDimensions().fontScale;
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <AppText variant="labelLarge" color="onSecondaryContainer">
        {stepNumber}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.secondaryContainer,
  },
}));
