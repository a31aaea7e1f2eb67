import { useState } from 'react';

import { DEFAULT_MAX_FILE_SIZE_MB } from '../../../engine/indexing/IndexSettings';
import type { RootScreenProps } from '../../../state/routes';
import { useRunAction } from '../../../state/useRunAction';
import { useSheetRoute } from '../../../state/useSheetRoute';
import { BottomSheet, ListGroup, ListItem } from '../../../ui';
import { useIndexSettings } from '../useIndexSettings';
import { CustomSizeDialog } from './CustomSizeDialog';

const PRESETS = [
  { sizeMb: 10 },
  { sizeMb: 25 },
  { sizeMb: DEFAULT_MAX_FILE_SIZE_MB, note: 'Default' },
  { sizeMb: 100 },
  { sizeMb: 200, note: 'Slower to index' },
];

export function MaxFileSizeSheet({ navigation }: RootScreenProps<'MaxFileSizeSheet'>) {
  const { settings, applyUpdate } = useIndexSettings();
  const sheetProps = useSheetRoute();
  const runAction = useRunAction();
  const savedSizeMb = settings.maxFileSizeMb;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCustomSize = PRESETS.every(({ sizeMb }) => sizeMb !== savedSizeMb);

  async function saveSize(maxFileSizeMb: number): Promise<void> {
    if (maxFileSizeMb !== savedSizeMb) {
      await applyUpdate(() => ({ maxFileSizeMb }));
    }
    setIsDialogOpen(false);
    // The user can have closed the sheet during the save.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <BottomSheet
        {...sheetProps}
        title="Maximum file size"
        description="Larger files are found by name only."
      >
        <ListGroup role="radiogroup">
          {PRESETS.map(({ sizeMb, note }) => (
            <ListItem
              key={sizeMb}
              control="radio"
              title={`${sizeMb} MB`}
              value={note}
              isChecked={sizeMb === savedSizeMb}
              onPress={() => runAction(() => saveSize(sizeMb))}
            />
          ))}
          <ListItem
            control="radio"
            title="Custom"
            value={isCustomSize && `${savedSizeMb} MB`}
            hasChevron
            isChecked={isCustomSize}
            onPress={() => setIsDialogOpen(true)}
          />
        </ListGroup>
      </BottomSheet>
      {isDialogOpen && (
        <CustomSizeDialog
          initialSizeMb={savedSizeMb}
          onSave={saveSize}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
