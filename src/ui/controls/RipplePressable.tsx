import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme, type ColorToken } from '../theme';

/** Two hexadecimal digits, appended to an opaque color. The layers add up to about 10%. */
const RIPPLE_ALPHA = '12';
const STATE_LAYER_ALPHA = '0D';

export interface RipplePressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress'
> {
  /** Receives no event, so a function with optional parameters is safe to pass. */
  readonly onPress?: () => void;
  /** The color of the content, which tints the ripple. */
  readonly rippleColor?: ColorToken;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A button by default. Material's ripple and pressed state layer are clipped to its radius. */
export function RipplePressable({
  onPress,
  rippleColor = 'onSurface',
  style,
  children,
  ...pressableProps
}: RipplePressableProps) {
  const color = useTheme().colors[rippleColor];
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress?.()}
      // `overflow` clips a foreground ripple, but not a background one.
      android_ripple={{ color: color + RIPPLE_ALPHA, foreground: true }}
      style={[styles.pressable, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.stateLayer,
                { backgroundColor: color + STATE_LAYER_ALPHA },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressable: { overflow: 'hidden' },
  stateLayer: { pointerEvents: 'none' },
});
