import FileX from 'lucide-react-native/icons/file-x';
import FolderX from 'lucide-react-native/icons/folder-x';
import Gem from 'lucide-react-native/icons/gem';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ScrollView, StyleSheet } from 'react-native';

import { READABLE_FILE_TYPES } from '../../engine/fileTypes';
import { useRootNavigation } from '../../state/routes';
import { useIndexStatistics } from '../../state/useIndexStatistics';
import { useStorageAccess } from '../../state/useStorageAccess';
import { LEVEL_LABELS, useSubscriptionLevel } from '../../state/useSubscriptionLevel';
import { useVolumes } from '../../state/useVolumes';
import {
  AccessBanner,
  ListGroup,
  ListItem,
  Screen,
  SectionLabel,
  spacing,
  TabHeader,
} from '../../ui';
import { formatNumber } from '../../ui/format';
import { CrashReportsItem } from './privacy/CrashReportsItem';
import { summarizeRoots } from './scope/scopeMessages';
import { IndexStatusCard } from './status/IndexStatusCard';
import { useIndexSettings } from './useIndexSettings';

export function SettingsScreen() {
  const { isGranted, requestAccess } = useStorageAccess();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        {!isGranted && <AccessBanner onRequestAccess={requestAccess} />}
        <IndexStatusCard />
        <SectionLabel>What gets searched</SectionLabel>
        <IndexSettingsGroup />
        <SectionLabel>Plan and privacy</SectionLabel>
        <PlanAndPrivacyGroup />
      </ScrollView>
    </Screen>
  );
}

function IndexSettingsGroup() {
  const navigation = useRootNavigation();
  const { settings } = useIndexSettings();
  const statistics = useIndexStatistics();
  const volumes = useVolumes();
  return (
    <ListGroup>
      <ListItem
        icon={Smartphone}
        title="Storage and folders"
        value={volumes.length > 0 && summarizeRoots(settings.rootPaths, volumes)}
        hasChevron
        onPress={() => navigation.navigate('StorageSettings')}
      />
      <ListItem
        icon={FolderX}
        title="Excluded folders"
        value={formatCountOrNone(settings.excludedPaths.length)}
        hasChevron
        onPress={() => navigation.navigate('ExcludedDirectories')}
      />
      <ListItem
        icon={Shapes}
        title="File types"
        value={formatFileTypeCount(settings.enabledFileTypes.length)}
        hasChevron
        onPress={() => navigation.navigate('FileTypeSettings')}
      />
      <ListItem
        icon={HardDrive}
        title="Maximum file size"
        value={`${settings.maxFileSizeMb} MB`}
        hasChevron
        onPress={() => navigation.navigate('MaxFileSizeSheet')}
      />
      <ListItem
        icon={FileX}
        title="Skipped files"
        value={statistics && formatCountOrNone(statistics.skippedCount)}
        hasChevron
        onPress={() => navigation.navigate('SkippedFiles')}
      />
    </ListGroup>
  );
}

function PlanAndPrivacyGroup() {
  const navigation = useRootNavigation();
  const level = useSubscriptionLevel();
  return (
    <ListGroup>
      <ListItem
        icon={Gem}
        title="Subscription"
        value={LEVEL_LABELS[level]}
        hasChevron
        onPress={() => navigation.navigate('Subscription')}
      />
      <CrashReportsItem />
      <ListItem
        icon={ShieldCheck}
        title="Privacy"
        hasChevron
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListGroup>
  );
}

function formatCountOrNone(count: number): string {
  return count === 0 ? 'None' : formatNumber(count);
}

function formatFileTypeCount(enabledCount: number): string {
  const totalCount = READABLE_FILE_TYPES.length;
  if (enabledCount === 0) {
    return 'Names only';
  }
  return enabledCount === totalCount ? `All ${totalCount}` : `${enabledCount} of ${totalCount}`;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
