import CreditCard from 'lucide-react-native/icons/credit-card';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '../../../state/routes';
import { useRuntime } from '../../../state/RuntimeContext';
import {
  AppText,
  BottomInset,
  gutters,
  Headline,
  ListGroup,
  ListItem,
  Screen,
  SectionLabel,
  spacing,
  TopAppBar,
} from '../../../ui';
import { CrashReportsItem } from './CrashReportsItem';
import { PrivacyControls } from './PrivacyControls';

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { appVersion } = useRuntime().services;
  return (
    <Screen>
      <TopAppBar title="Privacy" onNavigate={() => navigation.goBack()} />
      <ScrollView>
        <View style={styles.heading}>
          <Headline text={'Your files never leave this\u00a0phone'} highlightedText="never leave" />
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            Unless you share them. Reading, indexing and searching happen here, even in airplane
            mode.
          </AppText>
        </View>

        <SectionLabel>Stays on this phone</SectionLabel>
        <ListGroup>
          <ListItem icon={FileText} title="File names and contents" />
          <ListItem icon={Database} title="The search index" />
          <ListItem icon={History} title="Your searches" />
        </ListGroup>

        <SectionLabel>Uses the internet</SectionLabel>
        <ListGroup>
          <ListItem
            icon={CreditCard}
            title="Subscriptions"
            description="Paid and checked through Google Play"
          />
          {/* Crashlytics itself adds the device details and an installation ID to each report. */}
          <CrashReportsItem description="Only details of the crash and the phone, a random ID, app version, indexing state and&nbsp;your&nbsp;plan" />
        </ListGroup>

        <SectionLabel>Your controls</SectionLabel>
        <PrivacyControls />

        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.version}>
          File Content Search {appVersion}
        </AppText>
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.inline,
    paddingTop: spacing.sm,
    paddingBottom: spacing.inline,
    paddingHorizontal: gutters.heading,
  },
  version: { paddingTop: spacing.xxl, textAlign: 'center' },
});
