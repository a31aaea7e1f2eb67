import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type RefObject } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type TextInputInstance } from 'react-native';

import { isPatternSyntax } from '../../../engine/query/SearchQuery';
import {
  createThemedStyles,
  gutters,
  Icon,
  IconButton,
  InlineError,
  MIN_TOUCH_TARGET,
  radii,
  RipplePressable,
  spacing,
  typography,
  useHasLargeText,
  useTheme,
} from '../../../ui';
import { useSearchSession, useSearchState } from '../SearchSessionContext';
import { formatQueryError } from './formatQueryError';

export interface SearchBarProps {
  readonly inputRef: RefObject<TextInputInstance | null>;
}

export function SearchBar({ inputRef }: SearchBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { editQuery, submitQuery, clearQuery } = useSearchSession();
  const { text, syntax } = useSearchState((state) => state.query);
  const queryError = useSearchState((state) => state.queryError);
  const isScoped = useSearchState((state) => state.scopeDepth > 0);
  const [isFocused, setIsFocused] = useState(false);
  const label = isScoped ? 'Search in these results' : 'Search inside your files';
  const shortLabel = isScoped ? 'Search results' : 'Search files';
  const placeholder = useHasLargeText() ? shortLabel : label;

  // System Back hides the keyboard but keeps the focus, and then `focus()` would not reopen it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, [inputRef]);

  function clearField(): void {
    clearQuery();
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          value={text}
          onChangeText={(newText) => editQuery({ text: newText })}
          onSubmitEditing={() => submitQuery()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          enterKeyHint="search"
          // The keyboard stays open for an invalid query, and closes when a search starts.
          submitBehavior="submit"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          style={[
            styles.input,
            isPatternSyntax(syntax) && text !== ''
              ? typography.patternInput
              : typography.queryInput,
          ]}
        />
        {text !== '' && (
          <IconButton icon={X} label="Clear search" color="onSurfaceVariant" onPress={clearField} />
        )}
        <RipplePressable
          aria-label="Search"
          rippleColor="onPrimary"
          onPress={submitQuery}
          style={styles.searchButton}
        >
          <Icon icon={Search} color="onPrimary" />
        </RipplePressable>
        {(isFocused || queryError) && (
          <View
            style={[StyleSheet.absoluteFill, styles.outline, queryError && styles.errorOutline]}
          />
        )}
      </View>
      {queryError && <InlineError message={formatQueryError(queryError)} style={styles.error} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingTop: spacing.xs, paddingBottom: spacing.xxs, marginHorizontal: gutters.card },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceBright,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    paddingVertical: 0,
    paddingStart: spacing.xl,
    paddingEnd: 0,
    color: colors.onSurface,
  },
  searchButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  outline: {
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  errorOutline: { borderColor: colors.error },
  error: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
