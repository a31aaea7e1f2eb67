import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, gutters, Headline, IconBadge, OnboardingIllustration, spacing } from '../../ui';

const FEATURES = [
  {
    icon: Zap,
    title: 'Read once, search in an instant',
    description: 'The app builds an index of the words in your documents, books and notes.',
  },
  {
    icon: FolderOpen,
    title: 'Needs access to all files',
    description: 'Android will ask you to switch this on. Search can’t work without it.',
  },
  {
    icon: ShieldCheck,
    title: 'Stays on your phone',
    description: 'Your files and searches are never uploaded.',
  },
];

export function Introduction() {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.illustrationSlot}>
        <OnboardingIllustration style={styles.illustration} />
      </View>
      <View style={styles.texts}>
        <Headline
          variant="headlineLarge"
          text={'Find any file by\u00a0the words\u00a0inside\u00a0it'}
          highlightedText={'words\u00a0inside'}
          style={styles.headline}
        />
        {FEATURES.map(({ icon, title, description }) => (
          <View key={title} accessible style={styles.feature}>
            <IconBadge icon={icon} shape="square" />
            <View style={styles.featureTexts}>
              <AppText variant="titleMedium">{title}</AppText>
              <AppText color="onSurfaceVariant">{description}</AppText>
            </View>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm },
  // The illustration takes the height that the text leaves. Below its minimum, the page scrolls.
  illustrationSlot: { flexGrow: 1, minHeight: 96, maxHeight: 326, marginHorizontal: gutters.card },
  illustration: { position: 'absolute', width: '100%', height: '100%' },
  texts: {
    gap: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
    paddingHorizontal: gutters.document,
  },
  // Keeps the highlight clear of the descenders in the line above.
  headline: { lineHeight: 48 },
  feature: { flexDirection: 'row', gap: spacing.lg },
  featureTexts: { flex: 1 },
});
