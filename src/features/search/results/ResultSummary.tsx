import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import type { ResultItem } from '../../../engine/search/SearchEngine';
import { useRuntime } from '../../../state/RuntimeContext';
import { useVolumes } from '../../../state/useVolumes';
import {
  AppText,
  Checkbox,
  FileNameText,
  FileTypeBadge,
  gutters,
  Icon,
  iconSizes,
  PathText,
  RipplePressable,
  SKIP_REASON_ICONS,
  spacing,
  useHasLargeText,
} from '../../../ui';
import { formatSnippet, trimPartialWords } from '../../../ui/format';
import { describeResult } from './describeResult';
import { ResultSnippet } from './ResultSnippet';

interface ResultSummaryProps {
  readonly item: ResultItem;
  readonly hitCount: number | null;
  readonly hasSnippet: boolean;
  /** Leaves room for the checkbox, or for a button that the row draws over it. */
  readonly hasEndControl: boolean;
  /** `undefined` outside selection mode. */
  readonly isChecked: boolean | undefined;
  readonly onPress: () => void;
  readonly onLongPress: () => void;
}

/** The part of a result row that represents the whole file. */
export function ResultSummary({
  item,
  hitCount,
  hasSnippet,
  hasEndControl,
  isChecked,
  ...pressHandlers
}: ResultSummaryProps) {
  const volumes = useVolumes();
  const hasLargeText = useHasLargeText();
  const currentTimeMs = useRuntime().services.clock.getCurrentTimeMs();
  const context = { hitCount, volumes, currentTimeMs };
  const { hitLabel, directory, details, note } = describeResult(item, context);
  const snippet = hasSnippet ? item.snippet : null;
  const snippetText = snippet && formatSnippet(trimPartialWords(snippet)).text;
  const labelParts = [item.name, hitLabel, snippetText, note, directory, details];

  return (
    <RipplePressable
      {...pressHandlers}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isChecked}
      testID="result"
      style={styles.summary}
    >
      <View style={styles.header}>
        <FileTypeBadge fileName={item.name} />
        <View style={styles.titles}>
          <View style={!hasLargeText && styles.nameLine}>
            <FileNameText name={item.name} highlights={item.nameHighlights} />
            <AppText variant="labelMedium" color="primary" style={styles.hitLabel}>
              {hitLabel}
            </AppText>
          </View>
          <PathText path={directory} details={details} />
        </View>
        {hasEndControl && (
          <View style={styles.endControl}>
            {isChecked !== undefined && <Checkbox isChecked={isChecked} />}
          </View>
        )}
      </View>
      {snippet && <ResultSnippet snippet={snippet} isCollapsed />}
      {note !== null && (
        <View style={styles.note}>
          <Icon
            icon={item.skipReason ? SKIP_REASON_ICONS[item.skipReason] : Hourglass}
            size={iconSizes.small}
          />
          <AppText color="onSurfaceVariant" style={styles.noteText}>
            {note}
          </AppText>
        </View>
      )}
    </RipplePressable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.inline, paddingHorizontal: gutters.row, paddingVertical: 11 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  nameLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  hitLabel: { flexShrink: 0 },
  endControl: { width: 22 },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteText: { flex: 1 },
});
