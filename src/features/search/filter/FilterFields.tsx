import { xor } from 'es-toolkit/array';
import Folder from 'lucide-react-native/icons/folder';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { FILE_TYPES } from '../../../engine/fileTypes';
import { useDirectoryPicker } from '../../../state/useDirectoryPicker';
import { useVolumes } from '../../../state/useVolumes';
import {
  AppText,
  ChipGrid,
  FilterChip,
  IconButton,
  iconSizes,
  ListGroup,
  ListGroupSection,
  ListItem,
  SectionLabel,
  spacing,
  TextField,
} from '../../../ui';
import { FILE_TYPE_LABELS, formatDirectoryPath } from '../../../ui/format';
import { DateRangeFields } from './DateRangeFields';
import type { FilterForm } from './filterForm';
import type { SizeErrors } from './sizeRanges';

const MAX_SIZE_TEXT_LENGTH = 7;

const SIZE_FIELDS = [
  { bound: 'min', label: 'At least' },
  { bound: 'max', label: 'At most' },
] as const;

interface FilterFieldsProps {
  readonly form: FilterForm;
  readonly sizeErrors: SizeErrors;
  readonly onChange: (changes: Partial<FilterForm>) => void;
}

export function FilterFields({ form, sizeErrors, onChange }: FilterFieldsProps) {
  return (
    <ListGroup>
      <ListGroupSection>
        <SectionLabel placement="section">File type</SectionLabel>
        <ChipGrid>
          {FILE_TYPES.map((fileType) => (
            <FilterChip
              key={fileType}
              variant="grid"
              label={FILE_TYPE_LABELS[fileType]}
              isSelected={form.fileTypes.includes(fileType)}
              onPress={() => onChange({ fileTypes: xor(form.fileTypes, [fileType]) })}
            />
          ))}
        </ChipGrid>
      </ListGroupSection>
      <ListGroupSection>
        <SectionLabel placement="section">Date modified</SectionLabel>
        <DateRangeFields
          range={form.dateRange}
          isCustom={form.isCustomDateRange}
          onChange={onChange}
        />
      </ListGroupSection>
      <ListGroupSection>
        <SectionLabel placement="section">Size</SectionLabel>
        <View style={styles.sizeFields}>
          {SIZE_FIELDS.map(({ bound, label }) => (
            <TextField
              key={bound}
              label={label}
              placeholder="Any"
              suffix="MB"
              accessibilityHint="In megabytes"
              inputMode="decimal"
              maxLength={MAX_SIZE_TEXT_LENGTH}
              value={form.sizeTexts[bound]}
              errorMessage={sizeErrors[bound]}
              onChangeText={(text) => onChange({ sizeTexts: { ...form.sizeTexts, [bound]: text } })}
              style={styles.sizeField}
            />
          ))}
        </View>
      </ListGroupSection>
      <DirectoryItem
        path={form.directoryPrefix}
        onChange={(directoryPrefix) => onChange({ directoryPrefix })}
      />
    </ListGroup>
  );
}

interface DirectoryItemProps {
  readonly path: string | null;
  readonly onChange: (path: string | null) => void;
}

function DirectoryItem({ path, onChange }: DirectoryItemProps) {
  const pickDirectory = useDirectoryPicker();
  const volumes = useVolumes();

  async function chooseDirectory(): Promise<void> {
    const chosenPath = await pickDirectory({
      title: 'Filter by folder',
      confirmLabel: 'Use this folder',
      initialPath: path ?? undefined,
    });
    if (chosenPath !== null) {
      onChange(chosenPath);
    }
  }

  return (
    <ListItem
      icon={Folder}
      title="In folder"
      description={path === null ? 'Anywhere' : formatDirectoryPath(path, volumes)}
      value={
        <AppText variant="labelLarge" color="primary">
          {path === null ? 'Choose' : 'Change'}
        </AppText>
      }
      action={
        path !== null && (
          <IconButton
            icon={X}
            label="Remove folder filter"
            color="onSurfaceVariant"
            iconSize={iconSizes.medium}
            onPress={() => onChange(null)}
          />
        )
      }
      onPress={() => void chooseDirectory()}
    />
  );
}

const styles = StyleSheet.create({
  sizeFields: { flexDirection: 'row', gap: spacing.sm },
  sizeField: { flex: 1 },
});
