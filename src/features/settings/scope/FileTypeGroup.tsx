import Info from 'lucide-react-native/icons/info';

import { READABLE_FILE_TYPES, type ReadableFileType } from '../../../engine/fileTypes';
import { ChipGrid, FilterChip, ListGroup, ListGroupSection, ListItem } from '../../../ui';
import { FILE_TYPE_LABELS } from '../../../ui/format';

interface FileTypeGroupProps {
  readonly enabledFileTypes: readonly ReadableFileType[];
  readonly onChange: (fileType: ReadableFileType, isEnabled: boolean) => void;
}

export function FileTypeGroup({ enabledFileTypes, onChange }: FileTypeGroupProps) {
  return (
    <ListGroup>
      <ListGroupSection>
        <ChipGrid>
          {READABLE_FILE_TYPES.map((fileType) => {
            const isEnabled = enabledFileTypes.includes(fileType);
            return (
              <FilterChip
                key={fileType}
                variant="grid"
                label={FILE_TYPE_LABELS[fileType]}
                isSelected={isEnabled}
                onPress={() => onChange(fileType, !isEnabled)}
              />
            );
          })}
        </ChipGrid>
      </ListGroupSection>
      {enabledFileTypes.length === 0 && (
        <ListItem
          icon={Info}
          title="Only names will be searched"
          description="Choose a type to search the text inside it."
        />
      )}
    </ListGroup>
  );
}
