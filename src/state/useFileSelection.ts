/**
 * Selection mode for a tab's list of files. The screen, each row and the bars subscribe separately,
 * so a toggle renders only one row and the bars.
 */

import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  createFileSelection,
  isFileSelected,
  type FileSelection,
} from '../domain/file-operations/createFileSelection';
import type { FileMetadata } from '../engine/FileMetadata';
import { useFileActions, type BatchAction } from './FileActionsContext';
import type { TabParamList } from './routes';
import { useBackHandler } from './useBackHandler';
import { useRunAction } from './useRunAction';

/** `selection` is stable. While `isSelecting`, the tab bar is hidden and system Back exits. */
export function useFileSelection(): { selection: FileSelection; isSelecting: boolean } {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const [selection] = useState(createFileSelection);
  const isSelecting = useStore(selection.store, (state) => state.isActive);

  useBackHandler(isSelecting, selection.exit);
  useLayoutEffect(() => {
    if (!isSelecting) {
      return undefined;
    }
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, isSelecting]);

  return { selection, isSelecting };
}

export function useIsFileSelected(selection: FileSelection, path: string): boolean {
  return useStore(selection.store, (state) => isFileSelected(state, path));
}

/** `listFiles` returns all `totalCount` files, not only the loaded ones. */
export function useSelectionTopBarProps(
  selection: FileSelection,
  totalCount: number,
  listFiles: () => Promise<readonly FileMetadata[]>,
) {
  const { selectedCount, selectedSizeBytes } = useStore(selection.store);
  const runAction = useRunAction();

  return {
    selectedCount,
    selectedSizeBytes,
    totalCount,
    onSelectAll: () =>
      runAction(() => selection.selectAll(listFiles), 'The files weren’t selected. Try again.'),
    onDeselectAll: selection.deselectAll,
    onClose: selection.exit,
  };
}

export function useSelectionActionBarProps(selection: FileSelection) {
  const isDisabled = useStore(selection.store, (state) => state.selectedCount === 0);
  const fileActions = useFileActions();

  async function runBatchAction(action: BatchAction): Promise<void> {
    if (await action(selection.listSelectedFiles())) {
      selection.exit();
    }
  }

  return {
    isDisabled,
    onCopy: () => void runBatchAction(fileActions.copyFiles),
    onMove: () => void runBatchAction(fileActions.moveFiles),
    onShare: () => void runBatchAction(fileActions.shareFiles),
    onDelete: () => void runBatchAction(fileActions.deleteFiles),
  };
}
