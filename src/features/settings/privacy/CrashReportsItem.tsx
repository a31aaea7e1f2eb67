import Bug from 'lucide-react-native/icons/bug';
import { useStore } from 'zustand';

import { useRuntime } from '../../../state/RuntimeContext';
import { useRunAction } from '../../../state/useRunAction';
import { ListItem } from '../../../ui';

interface CrashReportsItemProps {
  readonly description?: string;
}

/** The opt-in switch, as a row of a `ListGroup`. */
export function CrashReportsItem({
  description = 'No file names, text or searches',
}: CrashReportsItemProps) {
  const { isAvailable, optInStore, setOptIn } = useRuntime().crashReporting;
  const isOptedIn = useStore(optInStore);
  const runAction = useRunAction();

  if (!isAvailable) {
    return (
      <ListItem
        icon={Bug}
        title="Crash reports"
        description="Unavailable in this version. Nothing is sent."
      />
    );
  }
  return (
    <ListItem
      icon={Bug}
      control="switch"
      title="Send crash reports"
      description={description}
      isChecked={isOptedIn}
      onPress={() => runAction(() => setOptIn(!isOptedIn))}
    />
  );
}
