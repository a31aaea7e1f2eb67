import DatabaseBackup from 'lucide-react-native/icons/database-backup';

import { Banner } from './Banner';

export function IndexResetBanner({ onDismiss }: { readonly onDismiss: () => void }) {
  return (
    <Banner
      icon={DatabaseBackup}
      title="The index was damaged"
      message="We started a new one. Your files, settings and history are safe."
      onDismiss={onDismiss}
    />
  );
}
