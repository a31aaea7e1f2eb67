import Folder from 'lucide-react-native/icons/folder';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import type { IndexJob } from '../../engine/indexing/IndexJob';
import { getFileName, getParentPath } from '../../engine/paths';
import { useVolumes } from '../../state/useVolumes';
import {
  AppText,
  FileNameText,
  FileTypeBadge,
  Icon,
  ListGroupSection,
  PathText,
  spacing,
} from '../../ui';
import { formatDirectoryPath, getProgressPercent } from '../../ui/format';

export function CurrentPathItem({ job }: { readonly job: IndexJob }) {
  if (job.state === 'paused' && job.currentPath === null) {
    return null;
  }
  return (
    <ListGroupSection accessible style={styles.row}>
      <CurrentPath job={job} />
    </ListGroupSection>
  );
}

function CurrentPath({ job }: { readonly job: IndexJob }) {
  const volumes = useVolumes();
  const { currentPath, queuedCount } = job;

  if (currentPath === null) {
    const isQueueDrained = queuedCount === 0 || getProgressPercent(job) === 100;
    return (
      <>
        <Icon icon={Hourglass} />
        <AppText variant="listTitle">{isQueueDrained ? 'Finishing up…' : 'Getting ready…'}</AppText>
      </>
    );
  }
  if (queuedCount === null) {
    return (
      <>
        <Icon icon={Folder} />
        <PathText
          path={formatDirectoryPath(currentPath, volumes)}
          variant="listTitle"
          color="onSurface"
        />
      </>
    );
  }
  return (
    <>
      <FileTypeBadge fileName={getFileName(currentPath)} />
      <View style={styles.texts}>
        <FileNameText name={getFileName(currentPath)} />
        <PathText
          path={formatDirectoryPath(getParentPath(currentPath), volumes)}
          variant="bodyMedium"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // One height for all three contents, so that the card does not resize between phases.
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  texts: { flex: 1 },
});
