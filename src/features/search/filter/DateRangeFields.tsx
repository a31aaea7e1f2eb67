import Calendar from 'lucide-react-native/icons/calendar';
import { View } from 'react-native';

import { useRuntime } from '../../../state/RuntimeContext';
import { useRunAction } from '../../../state/useRunAction';
import {
  AppText,
  createThemedStyles,
  FilterChip,
  Icon,
  iconSizes,
  radii,
  RipplePressable,
  spacing,
  useIsCompact,
} from '../../../ui';
import { formatFullDate } from '../../../ui/format';
import {
  ANY_DATE,
  findPresetDayCount,
  getInclusiveBoundMs,
  getRecentRange,
  hasDateRange,
  PRESET_DAY_COUNTS,
  type DateRange,
} from './dateRanges';

interface DateRangeFieldsProps {
  readonly range: DateRange;
  readonly isCustom: boolean;
  readonly onChange: (changes: { dateRange: DateRange; isCustomDateRange: boolean }) => void;
}

export function DateRangeFields({ range, isCustom, onChange }: DateRangeFieldsProps) {
  const styles = useStyles();
  const { clock, datePicker } = useRuntime().services;
  const runAction = useRunAction();
  const currentTimeMs = clock.getCurrentTimeMs();
  const isCompact = useIsCompact();

  function selectPreset(dateRange: DateRange): void {
    onChange({ dateRange, isCustomDateRange: false });
  }

  /** The other bound limits the calendar, so the range cannot be reversed. */
  function pickBound(bound: keyof DateRange): void {
    const limits: DateRange = { ...range, [bound]: null };
    const { minModifiedAtMs, maxModifiedAtMs } = limits;
    runAction(async () => {
      const date = await datePicker.pickDate({
        initialDate: new Date(range[bound] ?? maxModifiedAtMs ?? currentTimeMs),
        minDate: minModifiedAtMs === null ? undefined : new Date(minModifiedAtMs),
        maxDate: maxModifiedAtMs === null ? undefined : new Date(maxModifiedAtMs),
      });
      if (date) {
        const dateRange = { ...range, [bound]: getInclusiveBoundMs(bound, date) };
        onChange({ dateRange, isCustomDateRange: true });
      }
    }, 'The calendar didn’t open. Try again.');
  }

  return (
    <>
      <View style={styles.presets}>
        <FilterChip
          variant="check"
          label={isCompact ? 'Any' : 'Any time'}
          isSelected={!isCustom && !hasDateRange(range)}
          onPress={() => selectPreset(ANY_DATE)}
        />
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <FilterChip
            variant="check"
            key={dayCount}
            label={`${dayCount} days`}
            isSelected={!isCustom && findPresetDayCount(range, currentTimeMs) === dayCount}
            onPress={() => selectPreset(getRecentRange(dayCount, currentTimeMs))}
          />
        ))}
        <FilterChip
          variant="check"
          label="Custom"
          isSelected={isCustom}
          onPress={() => onChange({ dateRange: range, isCustomDateRange: true })}
        />
      </View>
      {isCustom && (
        <View style={styles.fields}>
          <DateField
            label="From"
            timeMs={range.minModifiedAtMs}
            onPress={() => pickBound('minModifiedAtMs')}
          />
          <DateField
            label="To"
            timeMs={range.maxModifiedAtMs}
            onPress={() => pickBound('maxModifiedAtMs')}
          />
        </View>
      )}
    </>
  );
}

interface DateFieldProps {
  readonly label: string;
  readonly timeMs: number | null;
  readonly onPress: () => void;
}

function DateField({ label, timeMs, onPress }: DateFieldProps) {
  const styles = useStyles();
  const hasIcon = !useIsCompact() || timeMs === null;
  const value = timeMs === null ? 'Any date' : formatFullDate(timeMs);
  return (
    <RipplePressable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.field}>
      <View style={styles.fieldTexts}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText variant="listTitle" color={timeMs === null ? 'onSurfaceVariant' : 'onSurface'}>
          {value}
        </AppText>
      </View>
      {hasIcon && <Icon icon={Calendar} size={iconSizes.medium} />}
    </RipplePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.inline,
    marginVertical: -spacing.sm,
  },
  fields: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  field: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    paddingEnd: spacing.md,
    paddingVertical: spacing.inline,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.outline,
  },
  fieldTexts: { flex: 1 },
}));
