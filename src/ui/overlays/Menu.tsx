import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RipplePressable } from '../controls/RipplePressable';
import { Icon } from '../Icon';
import type { LabeledAction } from '../LabeledAction';
import { AppText } from '../text/AppText';
import {
  createThemedStyles,
  gutters,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  typography,
  useEntranceStyle,
} from '../theme';
import { getMenuPosition, type Bounds } from './getMenuPosition';
import { ModalWindow } from './ModalWindow';

/** At font scale 1. */
const MENU_WIDTH = 212;
const MENU_PADDING = spacing.sm;

export interface MenuItem extends LabeledAction {
  readonly icon: LucideIcon;
  readonly isDestructive?: boolean;
}

interface MenuProps {
  readonly label: string;
  readonly anchor: Bounds;
  readonly items: readonly MenuItem[];
  readonly onClose: () => void;
}

/** Items have one line each, so the frame is known before the menu is laid out. */
function useMenuFrame(anchor: Bounds, itemCount: number) {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const viewport = {
    left: insets.left + gutters.card,
    top: insets.top + gutters.card,
    right: width - insets.right - gutters.card,
    bottom: height - insets.bottom - gutters.card,
  };
  const itemHeight = Math.max(MIN_TOUCH_TARGET, typography.listTitle.lineHeight * fontScale);
  const size = {
    width: Math.min(MENU_WIDTH * Math.max(fontScale, 1), viewport.right - viewport.left),
    height: Math.min(itemCount * itemHeight + 2 * MENU_PADDING, viewport.bottom - viewport.top),
  };
  return { ...size, ...getMenuPosition(anchor, size, viewport) };
}

export function Menu({ label, anchor, items, onClose }: MenuProps) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle('scale');
  const frame = useMenuFrame(anchor, items.length);

  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <ModalWindow label={label} backdropColor="transparent" onRequestClose={onClose}>
      <Animated.View role="menu" style={[styles.menu, frame, entranceStyle]}>
        <ScrollView contentContainerStyle={styles.content}>
          {items.map((item) => {
            const color = item.isDestructive ? 'error' : undefined;
            return (
              <RipplePressable
                key={item.label}
                role="menuitem"

                onPress={() => selectItem(item)}
                style={styles.item}
              >
                <Icon icon={item.icon} color={color} />
                <AppText variant="listTitle" color={color} numberOfLines={1} style={styles.label}>
                  {item.label}
                </AppText>
              </RipplePressable>
            );
          })}
        </ScrollView>
      </Animated.View>
    </ModalWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceBright,
    boxShadow: shadows.menu,
  },
  content: { paddingVertical: MENU_PADDING },
  item: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
}));
