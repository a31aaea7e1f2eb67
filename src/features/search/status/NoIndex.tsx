import Database from 'lucide-react-native/icons/database';

import { EmptyState } from '../../../ui';
import { useIndexUpdate } from './useIndexUpdate';

export function NoIndex() {
  const { isUpdating, startUpdate } = useIndexUpdate();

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
