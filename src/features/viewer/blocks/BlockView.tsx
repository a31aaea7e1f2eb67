import { memo, type Ref } from 'react';
import { View, type ViewInstance } from 'react-native';

import { spacing } from '../../../ui';
import type { DocumentBlock } from '../layout/DocumentBlock';
import { CodeBlock } from './CodeBlock';
import { useDocument } from './contexts';
import { GridBlock } from './GridBlock';
import { NotesBlock } from './NotesBlock';
import { PageDivider } from './PageDivider';
import { ProseBlock } from './ProseBlock';
import type { TargetProps } from './TargetMarker';

interface BlockRowsProps extends TargetProps {
  readonly block: DocumentBlock;
}

interface BlockViewProps extends BlockRowsProps {
  /** Receives the view of the rows, which excludes the page divider. */
  readonly rowsRef: Ref<ViewInstance>;
  readonly onHeightChange: (block: DocumentBlock, height: number) => void;
}

export const BlockView = memo(function BlockView({
  block,
  target,
  rowsRef,
  onHeightChange,
}: BlockViewProps) {
  const { outline, bottomInset } = useDocument();
  return (
    <View
      collapsable={false}
      onLayout={(event) => onHeightChange(block, event.nativeEvent.layout.height)}
      style={block.end === outline.textLength && { paddingBottom: bottomInset + spacing.lg }}
    >
      {block.isPageStart && block.start > 0 && <PageDivider block={block} />}
      <View ref={rowsRef} collapsable={false}>
        <BlockRows block={block} target={target} />
      </View>
    </View>
  );
});

function BlockRows({ block, target }: BlockRowsProps) {
  switch (block.kind) {
    case 'prose':
      return <ProseBlock block={block} target={target} />;
    case 'code':
      return <CodeBlock block={block} target={target} />;
    case 'grid':
      return <GridBlock block={block} target={target} />;
    case 'notes':
      return <NotesBlock block={block} target={target} />;
  }
}
