import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useRef, useState } from 'react';
import { View, type ViewInstance } from 'react-native';

import { IconButton, type IconButtonProps } from '../controls/IconButton';
import type { Bounds } from './getMenuPosition';
import { Menu, type MenuItem } from './Menu';

const UNMEASURED_ANCHOR: Bounds = { left: 0, top: 0, right: 0, bottom: 0 };

interface MenuButtonProps extends Pick<IconButtonProps, 'label' | 'color' | 'iconSize'> {
  readonly items: readonly MenuItem[];
}

/** An overflow button with the `Menu` that it opens. */
export function MenuButton({ items, ...buttonProps }: MenuButtonProps) {
  const anchorRef = useRef<ViewInstance>(null);
  const [anchor, setAnchor] = useState(UNMEASURED_ANCHOR);
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    anchorRef.current?.measureInWindow((left, top, width, height) => {
      setAnchor({ left, top, right: left + width, bottom: top + height });
    });
    setIsOpen(true);
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton {...buttonProps} icon={EllipsisVertical} onPress={openMenu} />
      {isOpen && (
        <Menu
          label={buttonProps.label}
          anchor={anchor}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
