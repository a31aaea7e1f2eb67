import { chunk } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';

import type { FileMetadata } from '../../engine/FileMetadata';
import type { ReadonlyStore } from '../../engine/ReadonlyStore';
import { yieldIfDue } from '../../engine/scheduling';

const FILES_PER_STEP = 2000;

type FilesByPath = ReadonlyMap<string, FileMetadata>;

/**
 * A file is selected if it is in exactly one of the two maps, so a toggle after Select all does not
 * copy 100,000 entries.
 */
interface FileSelectionState {
  readonly isActive: boolean;
  /** The files of the last Select all. */
  readonly baseFiles: FilesByPath;
  readonly toggledFiles: FilesByPath;
  readonly selectedCount: number;
  readonly selectedSizeBytes: number;
}

export interface FileSelection {
  readonly store: ReadonlyStore<FileSelectionState>;

  /** Enters selection mode. */
  readonly start: () => void;
  /** Also enters selection mode. */
  readonly toggleFile: (file: FileMetadata) => void;
  /** Has no effect if the selection changes before `listFiles` resolves. */
  readonly selectAll: (listFiles: () => Promise<readonly FileMetadata[]>) => Promise<void>;
  readonly deselectAll: () => void;
  readonly exit: () => void;
  readonly listSelectedFiles: () => FileMetadata[];
}

const INACTIVE_STATE: FileSelectionState = {
  isActive: false,
  baseFiles: new Map(),
  toggledFiles: new Map(),
  selectedCount: 0,
  selectedSizeBytes: 0,
};

export function isFileSelected(state: FileSelectionState, path: string): boolean {
  return state.baseFiles.has(path) !== state.toggledFiles.has(path);
}

export function createFileSelection(): FileSelection {
  const store = createStore(() => INACTIVE_STATE);

  return {
    store,
    start: () => store.setState({ isActive: true }),
    toggleFile: (file) => store.setState((state) => applyToggle(state, file)),
    async selectAll(listFiles) {
      const initialState = store.getState();
      const nextState = await buildAllSelectedState(await listFiles());
      if (store.getState() === initialState) {
        store.setState(nextState);
      }
    },
    deselectAll: () => store.setState({ ...INACTIVE_STATE, isActive: true }),
    exit: () => store.setState(INACTIVE_STATE),
    listSelectedFiles() {
      const { baseFiles, toggledFiles } = store.getState();
      return subtractFiles(baseFiles, toggledFiles).concat(subtractFiles(toggledFiles, baseFiles));
    },
  };
}

/** On Hermes `forEach` is several times faster than an iterator. */
function subtractFiles(files: FilesByPath, excludedFiles: FilesByPath): FileMetadata[] {
  const remainingFiles: FileMetadata[] = [];
  files.forEach((file, path) => {
    if (!excludedFiles.has(path)) {
      remainingFiles.push(file);
    }
  });
  return remainingFiles;
}

function applyToggle(state: FileSelectionState, file: FileMetadata): FileSelectionState {
  // The size that is subtracted must be the one that was added, even if the file has changed since.
  const { sizeBytes } = state.baseFiles.get(file.path) ?? state.toggledFiles.get(file.path) ?? file;
  const sign = isFileSelected(state, file.path) ? -1 : 1;
  const toggledFiles = new Map(state.toggledFiles);
  if (!toggledFiles.delete(file.path)) {
    toggledFiles.set(file.path, file);
  }
  return {
    isActive: true,
    baseFiles: state.baseFiles,
    toggledFiles,
    selectedCount: state.selectedCount + sign,
    selectedSizeBytes: state.selectedSizeBytes + sign * sizeBytes,
  };
}

async function buildAllSelectedState(files: readonly FileMetadata[]): Promise<FileSelectionState> {
  const baseFiles = new Map<string, FileMetadata>();
  let selectedSizeBytes = 0;
  for (const batch of chunk(files, FILES_PER_STEP)) {
    for (const file of batch) {
      baseFiles.set(file.path, file);
      selectedSizeBytes += file.sizeBytes;
    }
    await yieldIfDue();
  }
  return {
    isActive: true,
    baseFiles,
    toggledFiles: new Map(),
    selectedCount: baseFiles.size,
    selectedSizeBytes,
  };
}
