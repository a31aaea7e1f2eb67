import { useEffect, useRef, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { InlineError } from '../feedback/InlineError';
import { AppText } from '../text/AppText';
import { createThemedStyles, radii, spacing, typography, useTheme } from '../theme';

/** Android opens no keyboard for a field that is focused before its dialog's window is. */
const AUTO_FOCUS_DELAY_MS = 200;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  /** A unit, such as "MB". */
  readonly suffix?: string;
  readonly errorMessage?: string | null;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  suffix,
  errorMessage = null,
  style,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== null;

  useEffect(() => {
    if (!autoFocus) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={[styles.container, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.field}
      >
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            isFocused && styles.focusedOutline,
            hasError && styles.errorOutline,
          ]}
        />
        <View style={styles.inputColumn}>
          <AppText aria-hidden variant="bodySmall" color={hasError ? 'error' : 'onSurfaceVariant'}>
            {label}
          </AppText>
          <TextInput
            ref={inputRef}
            aria-label={label}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={styles.input}
          />
        </View>
        {suffix !== undefined && <AppText color="onSurfaceVariant">{suffix}</AppText>}
      </Pressable>
      {hasError && <InlineError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.inline },
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 15,
    paddingVertical: spacing.sm,
  },
  outline: { borderWidth: 1, borderRadius: radii.chip, borderColor: colors.outline },
  focusedOutline: { borderWidth: 2, borderColor: colors.primary },
  errorOutline: { borderWidth: 2, borderColor: colors.error },
  inputColumn: { flex: 1 },
  input: {
    ...typography.listTitle,
    padding: 0,
    color: colors.onSurface,
  },
}));
