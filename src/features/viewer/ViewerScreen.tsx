import { useEffect, useEffectEvent, useState } from 'react';

import { getFileName } from '../../engine/paths';
import { useRootNavigation, type RootParamList, type RootScreenProps } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { useStorageAccess } from '../../state/useStorageAccess';
import { AccessBanner, ContentPane, Screen } from '../../ui';
import { DocumentNotice } from './DocumentNotice';
import { TextDocument } from './TextDocument';
import { useOpenedDocument } from './useOpenedDocument';
import { ViewerTopBar } from './ViewerTopBar';

export function ViewerScreen({ route: { params } }: RootScreenProps<'Viewer'>) {
  return <FileViewer key={params.path} {...params} />;
}

function FileViewer({
  path: initialPath,
  query,
  mode = 'full',
  hitIndex = 0,
}: RootParamList['Viewer']) {
  const { isGranted, requestAccess } = useStorageAccess();
  const { path, file, document, reopenDocument } = useViewedFile(initialPath);

  return (
    <Screen>
      <ViewerTopBar path={path} file={file} />
      {!isGranted && <AccessBanner onRequestAccess={requestAccess} />}
      {document.kind === 'text' && document.outline.textLength > 0 ? (
        <TextDocument
          path={path}
          fileName={document.file.name}
          outline={document.outline}
          query={query}
          initialMode={mode}
          initialHitIndex={hitIndex}
          onRetry={reopenDocument}
        />
      ) : (
        <ContentPane>
          <DocumentNotice document={document} file={file} onRetry={reopenDocument} />
        </ContentPane>
      )}
    </Screen>
  );
}

/** Opens the file, follows it when it moves, and closes the Viewer when it is deleted. */
function useViewedFile(initialPath: string) {
  const { engine, storageAccess } = useRuntime();
  const navigation = useRootNavigation();
  const [path, setPath] = useState(initialPath);
  const { document, reopenDocument } = useOpenedDocument(path);
  const file = 'file' in document ? { ...document.file, path, name: getFileName(path) } : null;
  const isOpen = file !== null;

  useEffect(
    () =>
      engine.indexer.addFileChangeListener((change) => {
        if (change.kind === 'moved' && change.sourcePath === path) {
          setPath(change.targetPath);
        } else if (change.kind === 'deleted' && change.path === path && isOpen) {
          navigation.goBack();
        }
      }),
    [engine, navigation, path, isOpen],
  );

  const reopenIfUnreachable = useEffectEvent(() => {
    if (document.kind === 'unreachable') {
      reopenDocument();
    }
  });
  useEffect(() => storageAccess.store.subscribe(() => reopenIfUnreachable()), [storageAccess]);

  return { path, file, document, reopenDocument };
}
