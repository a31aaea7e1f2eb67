import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../../state/routes';
import {
  AppText,
  gutters,
  haptics,
  Icon,
  iconSizes,
  InsetPressable,
  radii,
  SegmentedButton,
  spacing,
  useIsCompact,
  type ColorPair,
} from '../../../ui';
import { RESULT_MODE_OPTIONS, SYNTAX_LABELS } from '../../../ui/format';
import { useSearchSession, useSearchState } from '../SearchSessionContext';

export function QueryOptionsBar() {
  const { setMode } = useSearchSession();
  const mode = useSearchState((state) => state.mode);
  return (
    <View style={styles.bar}>
      <View style={styles.options}>
        <SyntaxButton />
        <MatchCaseToggle />
      </View>
      <SegmentedButton
        label="Result mode"
        options={RESULT_MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
    </View>
  );
}

function getOptionColors(isActive: boolean): ColorPair {
  return isActive
    ? { background: 'secondaryContainer', foreground: 'onSecondaryContainer' }
    : { background: 'surfaceContainerHighest', foreground: 'onSurface' };
}

function SyntaxButton() {
  const navigation = useRootNavigation();
  const syntax = useSearchState((state) => state.query.syntax);
  const { background, foreground } = getOptionColors(syntax !== 'simple');

  function openSyntaxSheet(): void {
    Keyboard.dismiss();
    navigation.navigate('SyntaxSheet');
  }

  return (
    <InsetPressable
      aria-label={`How to search: ${SYNTAX_LABELS[syntax]}`}
      onPress={openSyntaxSheet}
      backgroundColor={background}
      shapeStyle={[styles.option, styles.syntaxOption]}
    >
      <AppText variant="labelLarge" color={foreground}>
        {SYNTAX_LABELS[syntax]}
      </AppText>
      <Icon icon={ChevronDown} size={iconSizes.small} strokeWidth={2.5} color={foreground} />
    </InsetPressable>
  );
}

function MatchCaseToggle() {
  const { changeOptions } = useSearchSession();
  const caseSensitive = useSearchState((state) => state.query.caseSensitive);
  const isCompact = useIsCompact();
  const { background, foreground } = getOptionColors(caseSensitive);

  function toggleMatchCase(): void {
    haptics.playTick();
    changeOptions({ caseSensitive: !caseSensitive });
  }

  return (
    <InsetPressable
      role="checkbox"
      aria-label="Match case"
      aria-checked={caseSensitive}
      onPress={toggleMatchCase}
      backgroundColor={background}
      shapeStyle={styles.option}
    >
      {caseSensitive && <Icon icon={Check} size={iconSizes.medium} color={foreground} />}
      {(isCompact || !caseSensitive) && (
        <Icon icon={CaseSensitive} size={iconSizes.medium} color={foreground} />
      )}
      {!isCompact && (
        <AppText variant="labelLarge" color={foreground}>
          Match case
        </AppText>
      )}
    </InsetPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: gutters.card,
    paddingBottom: spacing.xs,
  },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inline,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  syntaxOption: { paddingStart: spacing.lg },
});
