import { G, Path, Rect } from 'react-native-svg';

export const OUTLINE_PROPS = { strokeWidth: 2.5, strokeLinejoin: 'round' } as const;

interface PageShapeProps {
  readonly width: number;
  readonly height: number;
  readonly foldSize: number;
  readonly fill: string;
  readonly foldFill: string;
  readonly stroke: string;
}

/** A rounded page whose top right corner is folded. */
export function PageShape({ width, height, foldSize, fill, foldFill, stroke }: PageShapeProps) {
  const foldX = width - foldSize;
  return (
    <G {...OUTLINE_PROPS} stroke={stroke}>
      <Path
        fill={fill}
        d={`M12 0H${foldX}L${width} ${foldSize}V${height - 12}a12 12 0 0 1-12 12H12a12 12 0 0 1-12-12V12A12 12 0 0 1 12 0Z`}
      />
      <Path fill={foldFill} d={`M${foldX} 0V${foldSize - 9}a9 9 0 0 0 9 9H${width}Z`} />
    </G>
  );
}

export type Bar = readonly [x: number, y: number, width: number];

interface RoundedBarsProps {
  readonly bars: readonly Bar[];
  readonly height: number;
  readonly radius?: number;
  readonly fill: string;
}

/** Rectangles of one height and color, which represent words, cells or chart columns. */
export function RoundedBars({ bars, height, radius = height / 2, fill }: RoundedBarsProps) {
  return (
    <G fill={fill}>
      {bars.map(([x, y, width]) => (
        <Rect
          key={`${x},${y}`}
          transform={`translate(${x} ${y})`}
          width={width}
          height={height}
          rx={radius}
        />
      ))}
    </G>
  );
}
