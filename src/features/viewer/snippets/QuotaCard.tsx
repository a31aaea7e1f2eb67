import { range } from 'es-toolkit/math';
import { View } from 'react-native';

import { DAILY_VIEW_QUOTA } from '../../../domain/subscription/levelCapabilities';
import { useRootNavigation } from '../../../state/routes';
import {
  AppText,
  Button,
  createThemedStyles,
  gutters,
  radii,
  spacing,
  useIsCompact,
} from '../../../ui';

export function QuotaCard() {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isCompact = useIsCompact();
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.meter}>
        {range(DAILY_VIEW_QUOTA).map((viewIndex) => (
          <View key={viewIndex} style={styles.meterSegment} />
        ))}
      </View>
      <AppText
        role="heading"
        variant="headlineSmall"
        color="onPrimaryContainer"
        style={isCompact && styles.compactTitle}
      >
        {`You’ve used today’s ${DAILY_VIEW_QUOTA} full views`}
      </AppText>
      <AppText variant="bodyLarge" color="onPrimaryContainer" style={styles.message}>
        {`You get ${DAILY_VIEW_QUOTA} more at midnight. Premium opens every file in full, with no limit.`}
      </AppText>
      <View style={styles.buttonRow}>
        <Button
          label="See Premium"
          size="footer"
          onPress={() => navigation.navigate('Subscription', { selectedLevel: 'premium' })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginTop: spacing.md,
    marginHorizontal: gutters.card,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  meter: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.lg },
  meterSegment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.primary },
  compactTitle: { fontSize: 19 },
  message: { marginTop: spacing.inline, marginBottom: spacing.xl },
  buttonRow: { flexDirection: 'row' },
}));
