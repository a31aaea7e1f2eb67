import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { haptics } from '../haptics';
import { Icon } from '../Icon';
import { AppText } from '../text/AppText';
import { iconSizes, radii, spacing } from '../theme';
import { InsetPressable } from './InsetPressable';

const HEIGHTS = { small: 36, footer: 56 };

interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: LucideIcon;
}

interface SegmentedButtonProps<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly [SegmentOption<Value>, SegmentOption<Value>];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** `footer` fills the width of its row. */
  readonly size?: keyof typeof HEIGHTS;
}

function getSegmentShape(height: number, isFirst: boolean): ViewStyle {
  const startRadius = isFirst ? height / 2 : radii.segment;
  const endRadius = isFirst ? radii.segment : height / 2;
  return {
    minHeight: height,
    borderTopStartRadius: startRadius,
    borderBottomStartRadius: startRadius,
    borderTopEndRadius: endRadius,
    borderBottomEndRadius: endRadius,
  };
}

export function SegmentedButton<Value extends string>({
  label,
  options,
  value,
  onChange,
  size = 'small',
}: SegmentedButtonProps<Value>) {
  const widthStyle = size === 'footer' && styles.fullWidth;

  function selectValue(nextValue: Value): void {
    if (nextValue !== value) {
      haptics.playTick();
      onChange(nextValue);
    }
  }

  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.group, widthStyle]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'onPrimary' : 'onSurface';
        return (
          <InsetPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            backgroundColor={isSelected ? 'primary' : 'surfaceContainerHighest'}
            rippleColor={foreground}
            style={widthStyle}
            shapeStyle={[styles.segment, getSegmentShape(HEIGHTS[size], index === 0)]}
          >
            {option.icon && <Icon icon={option.icon} size={iconSizes.small} color={foreground} />}
            <AppText variant="labelLarge" color={foreground} style={styles.label}>
              {option.label}
            </AppText>
          </InsetPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.xxs },
  fullWidth: { flex: 1 },
  segment: {
    minWidth: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inline,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
