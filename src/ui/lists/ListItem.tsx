import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { RipplePressable } from '../controls/RipplePressable';
import { Checkbox, Radio, Switch } from '../controls/selectionControls';
import { haptics } from '../haptics';
import { Icon } from '../Icon';
import { TextSlot } from '../text/TextSlot';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  gutters,
  iconSizes,
  MIN_TOUCH_TARGET,
  spacing,
  useHasLargeText,
  type ColorToken,
} from '../theme';
import { useGroupItemStyle } from './ListGroup';

const CONTROLS = { checkbox: Checkbox, radio: Radio, switch: Switch };

interface ListItemContentProps {
  /** `title`, `description` and `value` are each a string or an element. */
  readonly title: ReactNode;
  readonly description?: ReactNode;
  /** Shown before the chevron or the control. With large text, a string moves below the title. */
  readonly value?: ReactNode;
  readonly icon?: LucideIcon;
  /** An element instead of `icon`, such as a badge. */
  readonly leading?: ReactNode;
  /** The color of the title and the icon. */
  readonly color?: ColorToken;
  readonly hasChevron?: boolean;
  /** Also the row's role. A radio starts the row unless there is an icon; other controls end it. */
  readonly control?: keyof typeof CONTROLS;
  readonly isChecked?: boolean;
}

export interface ListItemProps
  extends
    ListItemContentProps,
    Pick<ViewProps, 'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'> {
  readonly onPress?: () => void;
  readonly onLongPress?: () => void;
  /** An `IconButton` or a `MenuButton` at the end, which screen readers focus separately. */
  readonly action?: ReactNode;
  /** Tints the row. A checked radio does so by default. */
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A row in a `ListGroup`, or a transparent row anywhere else. Static without `onPress`. */
export function ListItem(props: ListItemProps) {
  const { control, isChecked = false, onPress, action, isDisabled = false } = props;
  const styles = useStyles();
  const groupItemStyle = useGroupItemStyle();
  const isSelected = props.isSelected ?? (control === 'radio' && isChecked);
  const hasAction = Boolean(action);
  const rowStyle = [
    styles.row,
    groupItemStyle,
    Boolean(props.description) && styles.twoLineRow,
    hasAction && styles.rowWithAction,
    isSelected && styles.selectedRow,
    isDisabled && styles.disabledRow,
    props.style,
  ];

  function handlePress(): void {
    if (control) {
      haptics.playTick();
    }
    onPress?.();
  }

  return (
    <View>
      {onPress ? (
        <RipplePressable
          role={control ?? 'button'}
          aria-label={props['aria-label']}
          aria-checked={control ? isChecked : undefined}
          accessibilityActions={props.accessibilityActions}
          onAccessibilityAction={props.onAccessibilityAction}
          disabled={isDisabled}
          onPress={handlePress}
          onLongPress={props.onLongPress}
          style={rowStyle}
        >
          <ListItemContent {...props} />
        </RipplePressable>
      ) : (
        <View accessible aria-label={props['aria-label']} style={rowStyle}>
          <ListItemContent {...props} />
        </View>
      )}
      {hasAction && <View style={styles.action}>{action}</View>}
    </View>
  );
}

function ListItemContent({
  title,
  description,
  value,
  icon,
  leading,
  color,
  hasChevron = false,
  control,
  isChecked = false,
}: ListItemContentProps) {
  const styles = useStyles();
  const Control = control && CONTROLS[control];
  const isControlLeading = control === 'radio' && !icon;
  const isValueBelow = useHasLargeText() && typeof value === 'string';
  return (
    <>
      {isControlLeading && <Radio isChecked={isChecked} />}
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <TextSlot variant="listTitle" color={color} style={styles.text}>
          {title}
        </TextSlot>
        <TextSlot color="onSurfaceVariant" style={styles.text}>
          {description}
        </TextSlot>
        {isValueBelow && <TextSlot color="onSurfaceVariant">{value}</TextSlot>}
      </View>
      {!isValueBelow && (
        <TextSlot color="onSurfaceVariant" style={styles.value}>
          {value}
        </TextSlot>
      )}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={iconSizes.medium} />
        </View>
      )}
      {Control && !isControlLeading && <Control isChecked={isChecked} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingStart: gutters.row,
    paddingEnd: gutters.row,
    paddingVertical: 11,
  },
  twoLineRow: { minHeight: 64 },
  rowWithAction: { paddingEnd: MIN_TOUCH_TARGET + spacing.xs },
  selectedRow: { backgroundColor: colors.secondaryContainer },
  disabledRow: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
  text: { textAlign: 'left' },
  value: { maxWidth: '40%', textAlign: 'right' },
  chevron: { marginStart: spacing.inline - spacing.lg },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: spacing.xxs,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
}));
