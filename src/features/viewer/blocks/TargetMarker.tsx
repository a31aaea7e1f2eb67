import { useRef } from 'react';
import { StyleSheet, View, type ViewInstance, type ViewStyle } from 'react-native';

import { containsOffset, type TextSpan } from '../layout/DocumentBlock';
import { countColumns } from '../layout/textSpans';
import type { ScrollTarget } from '../scrolling/createBlockWindow';

export interface MarkedTarget extends ScrollTarget {
  readonly onMarkerLayout: (marker: ViewInstance) => void;
}

export interface TargetProps {
  /** `null` unless the target is in this block. */
  readonly target: MarkedTarget | null;
}

interface TargetMarkerProps {
  readonly target: MarkedTarget;
  readonly position?: Pick<ViewStyle, 'top' | 'left' | 'width'>;
}

/** An invisible view at the target. It can be measured, which a nested `Text` cannot on Android. */
export function TargetMarker({ target, position }: TargetMarkerProps) {
  const markerRef = useRef<ViewInstance>(null);

  function reportLayout(): void {
    if (markerRef.current) {
      target.onMarkerLayout(markerRef.current);
    }
  }

  return (
    <View
      key={target.id}
      ref={markerRef}
      onLayout={reportLayout}
      style={[styles.marker, position]}
    />
  );
}

interface SpanMarkerProps extends TargetProps {
  readonly span: TextSpan;
  readonly isSingleLine?: boolean;
}

/** Marks the target if it is in `span`, whose wrapped text fills the parent view. */
export function SpanMarker({ span, target, isSingleLine = false }: SpanMarkerProps) {
  if (!target || !containsOffset(span, target.offset)) {
    return null;
  }
  const precedingText = isSingleLine ? '' : span.text.slice(0, target.offset - span.start);
  const percent = (100 * countColumns(precedingText)) / Math.max(1, countColumns(span.text));
  return <TargetMarker target={target} position={{ top: `${percent}%`, width: '100%' }} />;
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, pointerEvents: 'none' },
});
