import Lock from 'lucide-react-native/icons/lock';

import { Banner } from './Banner';

export function AccessBanner({ onRequestAccess }: { readonly onRequestAccess: () => void }) {
  return (
    <Banner
      tone="error"
      icon={Lock}
      title="File access is off"
      message="Search still works. Updates and file actions don’t."
      action={{ label: 'Turn on', onPress: onRequestAccess }}
    />
  );
}
