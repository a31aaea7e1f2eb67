import type { LucideIcon } from 'lucide-react-native';

import { BottomBar, BottomBarItem } from './BottomBar';

interface NavigationItem<Key> {
  readonly key: Key;
  readonly label: string;
  readonly icon: LucideIcon;
}

interface NavigationBarProps<Key> {
  readonly items: readonly NavigationItem<Key>[];
  readonly selectedKey: Key;
  readonly onSelect: (key: Key) => void;
}

export function NavigationBar<Key extends string>({
  items,
  selectedKey,
  onSelect,
}: NavigationBarProps<Key>) {
  return (
    <BottomBar role="tablist">
      {items.map(({ key, label, icon }) => (
        <BottomBarItem
          key={key}
          role="tab"
          icon={icon}
          label={label}
          color="onSurfaceVariant"
          isSelected={key === selectedKey}
          onPress={() => onSelect(key)}
        />
      ))}
    </BottomBar>
  );
}
