import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useContentWidth } from '../../ui/layout';
import { useTheme } from '../../ui/theme';

/** The drawing is in decimetres: a court is 15 m wide. */
const WIDTH = 150;
const BOARDS = Array.from({ length: 19 }, (_, board) => `M${(board + 1) * 7.5} 0v400`).join('');
const KEY = 'M50.5 0v58h49V0';
const LINES = `M9 0v30a67.5 67.5 0 0 0 132 0V0${KEY}M57 58a18 18 0 0 0 36 0M66 12h18M62.5 12v4a12.5 12.5 0 0 0 25 0v-4`;

/** Half a court, basket at the top, filling its parent, padding included. */
export function Floor(): ReactElement {
  const { court } = useTheme();
  const id = useId().replace(/\W/g, '');
  const scale = useContentWidth() / WIDTH;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={court.near} />
            <Stop offset="1" stopColor={court.far} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
        <G transform={`scale(${scale})`} fill="none" stroke={court.line} strokeWidth={0.7}>
          <Path d={BOARDS} stroke="#000000" strokeOpacity={0.08} strokeWidth={0.4} />
          <Path d={KEY} fill={court.paint} stroke="none" />
          <Path d={LINES} />
          <Path d="M57 58a18 18 0 0 1 36 0" strokeDasharray="3 3" />
          <Circle cx={75} cy={15.8} r={2.6} />
        </G>
        <Circle
          cx="50%"
          cy="100%"
          r={18 * scale}
          fill="none"
          stroke={court.line}
          strokeWidth={0.7 * scale}
        />
      </Svg>
    </View>
  );
}
