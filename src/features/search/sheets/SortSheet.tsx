import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Calendar from 'lucide-react-native/icons/calendar';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Shapes from 'lucide-react-native/icons/shapes';
import Target from 'lucide-react-native/icons/target';

import { DEFAULT_SORT, type ResultSort, type SortKey } from '../../../engine/search/ResultView';
import { BottomSheet, ListGroup, ListItem, SegmentedButton } from '../../../ui';
import { useSearchSession } from '../SearchSessionContext';
import { useResultViewSheet } from './useResultViewSheet';

interface SortOption {
  readonly key: SortKey;
  readonly label: string;
  readonly icon: LucideIcon;
  readonly defaultDirection: ResultSort['direction'];
  readonly directionLabels: Record<ResultSort['direction'], string>;
}

const SORT_OPTIONS: readonly SortOption[] = [
  {
    key: 'relevance',
    label: 'Relevance',
    icon: Target,
    defaultDirection: 'descending',
    directionLabels: { ascending: 'Best last', descending: 'Best first' },
  },
  {
    key: 'name',
    label: 'Name',
    icon: ALargeSmall,
    defaultDirection: 'ascending',
    directionLabels: { ascending: 'A to Z', descending: 'Z to A' },
  },
  {
    key: 'modified',
    label: 'Date modified',
    icon: Calendar,
    defaultDirection: 'descending',
    directionLabels: { ascending: 'Oldest first', descending: 'Newest first' },
  },
  {
    key: 'size',
    label: 'Size',
    icon: HardDrive,
    defaultDirection: 'descending',
    directionLabels: { ascending: 'Smallest first', descending: 'Largest first' },
  },
  {
    key: 'type',
    label: 'Type',
    icon: Shapes,
    defaultDirection: 'ascending',
    directionLabels: { ascending: 'A to Z', descending: 'Z to A' },
  },
];

const DIRECTION_OPTIONS = [
  { value: 'ascending', label: 'Ascending', icon: ArrowUp },
  { value: 'descending', label: 'Descending', icon: ArrowDown },
] as const;

/** Each choice applies at once, and the list behind the sheet follows. */
export function SortSheet() {
  const { sheetProps, results } = useResultViewSheet();
  const { changeView } = useSearchSession();
  const sort = results?.view.sort ?? DEFAULT_SORT;

  function selectOption({ key, defaultDirection }: SortOption): void {
    if (key !== sort.key) {
      void changeView({ sort: { key, direction: defaultDirection } });
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      title="Sort by"
      footer={
        <SegmentedButton
          size="footer"
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={sort.direction}
          onChange={(direction) => void changeView({ sort: { ...sort, direction } })}
        />
      }
    >
      <ListGroup role="radiogroup">
        {SORT_OPTIONS.map((option) => (
          <ListItem
            key={option.key}
            icon={option.icon}
            title={option.label}
            value={option.key === sort.key && option.directionLabels[sort.direction]}
            control="radio"
            isChecked={option.key === sort.key}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
