import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { MIN_TOUCH_TARGET, spacing, useTheme, useTransitionStyle, type ColorToken } from '../theme';
import { RipplePressable, type RipplePressableProps } from './RipplePressable';

const HIT_SLOP = { top: spacing.sm, bottom: spacing.sm };

interface InsetPressableProps extends RipplePressableProps {
  /** The size, radius and content layout of the visible shape. `style` applies to the target. */
  readonly shapeStyle: StyleProp<ViewStyle>;
  /** A change is animated. */
  readonly backgroundColor?: ColorToken;
}

/**
 * A shape, such as a 32 dp chip, centered in a 48 dp touch target. The outer pressable is the
 * accessibility element; the inner one exists to clip the ripple to the shape.
 */
export function InsetPressable({
  shapeStyle,
  backgroundColor = 'transparent',
  rippleColor,
  onPress,
  disabled,
  style,
  children,
  ...targetProps
}: InsetPressableProps) {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle(['backgroundColor']);
  return (
    <Pressable
      role="button"
      {...targetProps}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={[styles.target, style]}
    >
      <RipplePressable
        role="none"
        accessible={false}
        tabIndex={-1}
        hitSlop={HIT_SLOP}
        rippleColor={rippleColor}
        disabled={disabled}
        onPress={onPress}
        style={shapeStyle}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors[backgroundColor] },
            transitionStyle,
          ]}
        />
        {children}
      </RipplePressable>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
