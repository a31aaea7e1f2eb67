import { Highlight, type TextVariant } from '../../../ui';
import { DETAIL_SEPARATOR } from '../../../ui/format';
import { splitSpanByHits } from '../hits/hitRanges';
import type { TextSpan } from '../layout/DocumentBlock';
import { expandTabs } from './blockWidths';
import { useHits } from './contexts';

interface SpanContentProps {
  readonly span: TextSpan;
  /** The variant of the enclosing text. */
  readonly variant: TextVariant;
}

/** The children of a text: `span` with its part of each hit highlighted. */
export function SpanContent({ span, variant }: SpanContentProps) {
  const { hits, activeHit } = useHits();
  return splitSpanByHits(span, hits).map(({ text, hit }) => {
    // Outside code, tabs separate the cells of a table row.
    const displayText =
      variant === 'code' ? expandTabs(text) : text.replace(/\t+/g, DETAIL_SEPARATOR);
    return hit ? (
      <Highlight key={hit.start} variant={variant} isActive={hit.start === activeHit?.start}>
        {displayText}
      </Highlight>
    ) : (
      displayText
    );
  });
}
