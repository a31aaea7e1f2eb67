import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '../theme';
import { PageShape, RoundedBars, type Bar } from './shapes';

const LIGHT_PALETTE = { page: '#FFFFFF', backPage: '#DFE5FC', outline: '#10246B', text: '#CBD2E8' };
const DARK_PALETTE = { page: '#1D2027', backPage: '#232F5C', outline: '#B4C4FF', text: '#4A5370' };

const TEXT_BARS: Bar[] = [
  [14, 44, 22],
  [42, 44, 38],
  [14, 60, 36],
  [56, 60, 20],
  [14, 76, 16],
  [36, 76, 28],
  [14, 92, 32],
];

export function EmptyStateIllustration() {
  const { isDark, colors } = useTheme();
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <Svg aria-hidden width={180} height={150} viewBox="0 0 180 150">
      <Rect
        transform="translate(22 30) rotate(-11)"
        width={88}
        height={114}
        rx={12}
        fill={palette.backPage}
      />
      <G transform="translate(50 8) rotate(3)">
        <PageShape
          width={96}
          height={126}
          foldSize={26}
          fill={palette.page}
          foldFill={palette.backPage}
          stroke={palette.outline}
        />
        <RoundedBars bars={[[14, 20, 36]]} height={8} fill={colors.primary} />
        <RoundedBars bars={TEXT_BARS} height={6} fill={palette.text} />
      </G>
    </Svg>
  );
}
