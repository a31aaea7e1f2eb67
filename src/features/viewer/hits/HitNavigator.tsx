import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ResultMode } from '../../../engine/search/ResultView';
import {
  AppText,
  createThemedStyles,
  gutters,
  haptics,
  Icon,
  MIN_TOUCH_TARGET,
  radii,
  RipplePressable,
  SegmentedButton,
  spacing,
} from '../../../ui';
import { formatNumber, RESULT_MODE_OPTIONS } from '../../../ui/format';
import type { DocumentHits } from './useDocumentHits';

const OUTER_RADIUS = MIN_TOUCH_TARGET / 2;
const MAX_LARGE_LABEL_LENGTH = 10;
/** At a larger scale, the position would wrap between the mode switch and the arrows. */
const MAX_LABEL_SCALE = 1.3;

interface HitArrowsProps {
  readonly documentHits: DocumentHits;
  readonly hitIndex: number;
  readonly onSelectHit: (hitIndex: number) => void;
}

interface HitNavigatorProps extends HitArrowsProps {
  readonly mode: ResultMode;
  readonly onChangeMode: (mode: ResultMode) => void;
}

export function HitNavigator({ mode, onChangeMode, ...arrowProps }: HitNavigatorProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom + spacing.sm, spacing.md) }]}>
      <SegmentedButton
        label="View mode"
        options={RESULT_MODE_OPTIONS}
        value={mode}
        onChange={onChangeMode}
      />
      {mode === 'full' && <HitArrows {...arrowProps} />}
    </View>
  );
}

function HitArrows({ documentHits: { hits, status }, hitIndex, onSelectHit }: HitArrowsProps) {
  const styles = useStyles();
  const isCounting = status === 'loading';

  function formatPosition(index: number): string {
    return `${formatNumber(index + 1)} of ${formatNumber(hits.length)}${isCounting ? '+' : ''}`;
  }

  function stepToHit(step: 1 | -1): void {
    const nextIndex = (hitIndex + step + hits.length) % hits.length;
    // The arrows wrap only once the last hit is known.
    if (isCounting && nextIndex !== hitIndex + step) {
      return;
    }
    haptics.playTick();
    AccessibilityInfo.announceForAccessibility(`Match ${formatPosition(nextIndex)}`);
    onSelectHit(nextIndex);
  }

  const label = formatPosition(hitIndex);
  return (
    <>
      <AppText
        variant={label.length > MAX_LARGE_LABEL_LENGTH ? 'labelLarge' : 'titleMedium'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.position}
      >
        {label}
      </AppText>
      <RipplePressable
        aria-label="Previous match"
        onPress={() => stepToHit(-1)}
        style={[styles.arrow, styles.previousArrow]}
      >
        <Icon icon={ChevronUp} color="onSecondaryContainer" />
      </RipplePressable>
      <RipplePressable
        aria-label="Next match"
        rippleColor="onPrimary"
        onPress={() => stepToHit(1)}
        style={[styles.arrow, styles.nextArrow]}
      >
        <Icon icon={ChevronDown} color="onPrimary" />
      </RipplePressable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.md,
    paddingHorizontal: gutters.row,
  },
  position: {
    flex: 1,
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  arrow: {
    width: 60,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.segment,
  },
  previousArrow: {
    borderTopStartRadius: OUTER_RADIUS,
    borderBottomStartRadius: OUTER_RADIUS,
    backgroundColor: colors.secondaryContainer,
  },
  nextArrow: {
    borderTopEndRadius: OUTER_RADIUS,
    borderBottomEndRadius: OUTER_RADIUS,
    backgroundColor: colors.primary,
  },
}));
