import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { EmptyState } from '../../../ui';

export function LoadFailure({ onRetry }: { readonly onRetry: () => void }) {
  return (
    <EmptyState
      tone="error"
      icon={TriangleAlert}
      title="This list didn’t load"
      message="Your files aren’t affected."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
