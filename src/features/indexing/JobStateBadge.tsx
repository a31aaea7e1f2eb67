import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import type { IndexJobState } from '../../engine/indexing/IndexJob';
import { AppText, Icon, iconSizes, radii, spacing, useTheme, type ColorPair } from '../../ui';

const TONES = {
  active: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
  neutral: { background: 'surfaceContainerHighest', foreground: 'onSurfaceVariant' },
  success: { background: 'tertiaryContainer', foreground: 'tertiary' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
} satisfies Record<string, ColorPair>;

const BADGES: Record<IndexJobState, { label: string; icon: LucideIcon; tone: ColorPair }> = {
  idle: { label: 'Stopped', icon: CircleStop, tone: TONES.neutral },
  scanning: { label: 'Scanning', icon: FolderSearch, tone: TONES.active },
  extracting: { label: 'Indexing', icon: RefreshCw, tone: TONES.active },
  paused: { label: 'Paused', icon: Pause, tone: TONES.neutral },
  done: { label: 'Done', icon: Check, tone: TONES.success },
  cancelled: { label: 'Cancelled', icon: CircleStop, tone: TONES.neutral },
  failed: { label: 'Stopped', icon: CircleAlert, tone: TONES.error },
};

export function JobStateBadge({ state }: { readonly state: IndexJobState }) {
  const { colors } = useTheme();
  const { label, icon, tone } = BADGES[state];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone.background] }]}>
      <Icon icon={icon} size={iconSizes.small} color={tone.foreground} />
      <AppText variant="labelLarge" color={tone.foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    paddingVertical: spacing.inline,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
