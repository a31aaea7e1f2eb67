import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useWindowDimensions, View } from 'react-native';

import {
  DAILY_VIEW_QUOTA,
  isFeatureAllowed,
  SUBSCRIPTION_LEVELS,
  type SubscriptionLevel,
} from '../../domain/subscription/levelCapabilities';
import { LEVEL_LABELS } from '../../state/useSubscriptionLevel';
import {
  AppText,
  createThemedStyles,
  fontFamilies,
  gutters,
  Icon,
  iconSizes,
  radii,
  spacing,
  useIsCompact,
} from '../../ui';

const COLUMN_WIDTH = 72;
const COMPACT_COLUMN_WIDTH = 66;
/** The three columns and a wrapped feature name still fit in 360 dp at this font scale. */
const MAX_FONT_SCALE = 1.15;

/** Whether a level includes the feature, or its limit. */
type CellValue = boolean | string;

interface FeatureRow {
  readonly label: string;
  readonly getValue: (level: SubscriptionLevel) => CellValue;
}

const FEATURE_ROWS: readonly FeatureRow[] = [
  { label: 'Search names and text', getValue: () => true },
  { label: 'Sort and filter', getValue: (level) => isFeatureAllowed(level, 'sortAndFilter') },
  {
    label: 'Full views a day',
    getValue: (level) =>
      isFeatureAllowed(level, 'unlimitedViews') ? 'No limit' : String(DAILY_VIEW_QUOTA),
  },
  { label: 'Search in results', getValue: (level) => isFeatureAllowed(level, 'searchInResults') },
];

export function PlanTable({ selectedLevel }: { readonly selectedLevel: SubscriptionLevel }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const unscaledWidth = useIsCompact() ? COMPACT_COLUMN_WIDTH : COLUMN_WIDTH;
  const width = unscaledWidth * Math.min(fontScale, MAX_FONT_SCALE);
  const trailingColumnCount =
    SUBSCRIPTION_LEVELS.length - 1 - SUBSCRIPTION_LEVELS.indexOf(selectedLevel);

  return (
    <View style={styles.card}>
      <View>
        <View style={[styles.selectedColumn, { width, end: trailingColumnCount * width }]} />
        <View aria-hidden style={styles.row}>
          {SUBSCRIPTION_LEVELS.map((level) => (
            <View key={level} style={[styles.cell, { width }]}>
              <AppText
                variant="labelMedium"
                color={level === selectedLevel ? 'primary' : 'onSurface'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {LEVEL_LABELS[level]}
              </AppText>
            </View>
          ))}
        </View>
        {FEATURE_ROWS.map((row) => (
          <View key={row.label} accessible aria-label={formatRowLabel(row)} style={styles.row}>
            <View style={[styles.labelCell, styles.divider]}>
              <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
                {row.label}
              </AppText>
            </View>
            {SUBSCRIPTION_LEVELS.map((level) => (
              <View
                key={level}
                style={[
                  styles.cell,
                  styles.divider,
                  level === selectedLevel && styles.hiddenDivider,
                  { width },
                ]}
              >
                <CellContent value={row.getValue(level)} isSelected={level === selectedLevel} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

interface CellContentProps {
  readonly value: CellValue;
  readonly isSelected: boolean;
}

function CellContent({ value, isSelected }: CellContentProps) {
  if (typeof value === 'string') {
    return (
      <AppText
        variant="labelLarge"
        color={isSelected ? 'primary' : 'onSurface'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value}
      </AppText>
    );
  }
  return value ? (
    <Icon icon={Check} color="primary" size={iconSizes.medium} strokeWidth={2.5} />
  ) : (
    <Icon icon={Minus} color="outline" size={iconSizes.button} />
  );
}

/** "Sort and filter. Basic: no. Standard: yes. Premium: yes" */
function formatRowLabel({ label, getValue }: FeatureRow): string {
  const cellLabels = SUBSCRIPTION_LEVELS.map(
    (level) => `${LEVEL_LABELS[level]}: ${formatCellValue(getValue(level))}`,
  );
  return [label, ...cellLabels].join('. ');
}

function formatCellValue(value: CellValue): string {
  if (typeof value === 'string') {
    return value;
  }
  return value ? 'yes' : 'no';
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginHorizontal: gutters.card,
    padding: spacing.sm,
    paddingStart: gutters.row,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceBright,
  },
  selectedColumn: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radii.chip,
    backgroundColor: colors.primaryContainer,
  },
  row: { minHeight: 48, flexDirection: 'row', justifyContent: 'flex-end' },
  labelCell: { flex: 1, justifyContent: 'center', paddingVertical: spacing.inline },
  label: { fontFamily: fontFamilies.sansMedium },
  cell: { alignItems: 'center', justifyContent: 'center' },
  divider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  hiddenDivider: { borderTopColor: colors.transparent },
}));
