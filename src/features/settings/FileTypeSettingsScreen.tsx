import { setFileTypeEnabled } from '../../domain/indexing/settingsUpdates';
import type { ReadableFileType } from '../../engine/fileTypes';
import { FILE_TYPE_LABELS } from '../../ui/format';
import { FileTypeGroup } from './scope/FileTypeGroup';
import { SettingsPage } from './SettingsPage';
import { useIndexSettings } from './useIndexSettings';

export function FileTypeSettingsScreen() {
  const { settings, saveChange } = useIndexSettings();

  function saveFileType(fileType: ReadableFileType, isEnabled: boolean): void {
    const effect = isEnabled ? 'will be read' : 'are now found by name only';
    saveChange({
      update: setFileTypeEnabled(fileType, isEnabled),
      undo: setFileTypeEnabled(fileType, !isEnabled),
      message: `${FILE_TYPE_LABELS[fileType]} files ${effect}`,
    });
  }

  return (
    <SettingsPage
      title="File types"
      description="The text inside these types is searched. All other files are found by name only."
      footnote="Excel includes CSV and ODS, and PowerPoint includes ODP. Older DOC, XLS and PPT files can’t be read."
    >
      <FileTypeGroup enabledFileTypes={settings.enabledFileTypes} onChange={saveFileType} />
    </SettingsPage>
  );
}
