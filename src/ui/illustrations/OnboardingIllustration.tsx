import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { createThemedStyles, radii, useTheme } from '../theme';
import { OUTLINE_PROPS, PageShape, RoundedBars, type Bar } from './shapes';

const LIGHT_PALETTE = {
  page: '#FFFFFF',
  fold: '#DFE5FC',
  outline: '#10246B',
  text: '#CBD2E8',
  cell: '#DDF2E4',
  highlight: '#FFE563',
  marker: '#24409A',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  page: '#E9ECF8',
  fold: '#C3CDF3',
  outline: '#0B1847',
  text: '#B7C0DE',
  cell: '#B9DCC7',
  highlight: '#F5D94F',
  marker: '#5573D8',
};

const CELL_X_OFFSETS = [14, 49, 84];
const CELL_Y_OFFSETS = [44, 64, 84, 104, 124, 144];
const CELL_BARS = CELL_Y_OFFSETS.flatMap((y) => CELL_X_OFFSETS.map((x): Bar => [x, y, 30]));
const TEXT_BARS: Bar[] = [
  [20, 58, 34],
  [60, 58, 52],
  [118, 58, 36],
  [20, 77, 22],
  [113, 77, 36],
  [20, 96, 48],
  [74, 96, 24],
  [104, 96, 50],
  [20, 115, 30],
  [56, 115, 44],
  [20, 180, 44],
  [70, 180, 28],
  [104, 180, 50],
  [20, 199, 26],
  [52, 199, 56],
  [114, 199, 22],
];

interface LayerProps {
  readonly palette: typeof LIGHT_PALETTE;
}

/** 326 dp high unless `style` says otherwise. The drawing scales to fit its card. */
export function OnboardingIllustration({ style }: { readonly style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <View aria-hidden style={[styles.card, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 380 320">
        <SpreadsheetLayer palette={palette} />
        <ChartLayer palette={palette} />
        <DocumentLayer palette={palette} />
        <MarkerLayer palette={palette} />
      </Svg>
    </View>
  );
}

function SpreadsheetLayer({ palette }: LayerProps) {
  return (
    <G transform="translate(22 96) rotate(-12)">
      <PageShape
        width={130}
        height={176}
        foldSize={30}
        fill={palette.page}
        foldFill={palette.fold}
        stroke={palette.outline}
      />
      <RoundedBars bars={[[14, 20, 44]]} height={10} fill="#17693E" />
      <RoundedBars bars={CELL_BARS} height={14} radius={3} fill={palette.cell} />
      <RoundedBars bars={[[14, 84, 30]]} height={14} radius={3} fill={palette.highlight} />
    </G>
  );
}

function ChartLayer({ palette }: LayerProps) {
  return (
    <G transform="translate(234 92) rotate(11)">
      <PageShape
        width={124}
        height={172}
        foldSize={30}
        fill={palette.page}
        foldFill="#FDE9D8"
        stroke={palette.outline}
      />
      <RoundedBars bars={[[42, 118, 18]]} height={36} radius={4} fill="#FDE9D8" />
      <RoundedBars bars={[[66, 100, 18]]} height={54} radius={4} fill="#F8C49B" />
      <RoundedBars bars={[[90, 80, 18]]} height={74} radius={4} fill="#E8843C" />
    </G>
  );
}

function DocumentLayer({ palette }: LayerProps) {
  return (
    <G transform="translate(98 46) rotate(-3)">
      <PageShape
        width={176}
        height={240}
        foldSize={38}
        fill={palette.page}
        foldFill={palette.fold}
        stroke={palette.outline}
      />
      <RoundedBars bars={[[20, 26, 74]]} height={12} fill="#24409A" />
      <RoundedBars bars={TEXT_BARS} height={7} fill={palette.text} />
      <Path d="M50 71h58l-4 19H46ZM17 136h112l-7 30H10Z" fill={palette.highlight} />
      <RoundedBars bars={[[55, 77, 44]]} height={7} fill="#10246B" />
      <RoundedBars
        bars={[
          [23, 146, 38],
          [67, 146, 46],
        ]}
        height={10}
        fill="#10246B"
      />
    </G>
  );
}

function MarkerLayer({ palette }: LayerProps) {
  return (
    <G {...OUTLINE_PROPS} transform="translate(231 196) rotate(-52)" stroke={palette.outline}>
      <Path d="M0-9H24V9H12Z" fill={palette.highlight} />
      <Path d="M22-12h8c8 0 10-8 20-8V20c-10 0-12-8-20-8h-8Z" fill={palette.page} />
      <Path d="M48-21h100a12 12 0 0 1 12 12V9a12 12 0 0 1-12 12H48Z" fill={palette.marker} />
      <Path d="M132-21h16a12 12 0 0 1 12 12V9a12 12 0 0 1-12 12h-16Z" fill={palette.highlight} />
      <Path d="M62-9h42" stroke="#8FA5F0" strokeWidth={5} strokeLinecap="round" />
    </G>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { height: 326, borderRadius: radii.pane, backgroundColor: colors.primaryContainer },
}));
