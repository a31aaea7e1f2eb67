import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';

import { IconButton, iconSizes, ListItem } from '../../../ui';

interface DirectoryItemProps {
  readonly icon: LucideIcon;
  readonly name: string;
  readonly description: string;
  /** Names the remove button for screen readers. */
  readonly removeLabel: string;
  readonly onRemove: () => void;
}

export function DirectoryItem({
  icon,
  name,
  description,
  removeLabel,
  onRemove,
}: DirectoryItemProps) {
  return (
    <ListItem
      icon={icon}
      title={name}
      description={description}
      action={
        <IconButton
          icon={X}
          iconSize={iconSizes.medium}
          color="onSurfaceVariant"
          label={removeLabel}
          onPress={onRemove}
        />
      }
    />
  );
}
