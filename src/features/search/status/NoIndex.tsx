import Database from 'lucide-react-native/icons/database';

import { useJobCommands } from '../../../state/useJobCommands';
import { EmptyState } from '../../../ui';
import { useIsJobRunning } from './useIsJobRunning';

export function NoIndex() {
  const { startUpdate } = useJobCommands();
  const isUpdating = useIsJobRunning();

  if (isUpdating) {
    return (
      <EmptyState
        icon={Database}
        title="Finding your files"
        message="Their names become searchable in a moment, and their text follows."
      />
    );
  }
  return (
    <EmptyState
      icon={Database}
      title="Nothing to search yet"
      message="Build the index once and every word in your files becomes searchable."
      action={{ label: 'Build index', onPress: startUpdate }}
    />
  );
}
