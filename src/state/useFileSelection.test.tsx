import { act, render } from '@testing-library/react-native';

import { createFileSelection } from '../domain/file-operations/createFileSelection';
import { useIsFileSelected } from './useFileSelection';

test('toggling a file renders only its own row again', async () => {
  const selection = createFileSelection();
  const recordRender = jest.fn();
  function Row({ path }: { readonly path: string }) {
    recordRender(path, useIsFileSelected(selection, path));
    return null;
  }
  await render(
    <>
      <Row path="/a" />
      <Row path="/b" />
    </>,
  );
  recordRender.mockClear();

  await act(() => selection.toggleFile({ path: '/a', name: 'a', sizeBytes: 1, modifiedAtMs: 0 }));

  expect(recordRender.mock.calls).toEqual([['/a', true]]);
});
