import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { font, useTheme } from './theme';

const VEST =
  'M10 1h5c.6 4 2.4 6 5 6s4.4-2 5-6h5c0 7 1.5 12 7 14v26a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V15c5.5-2 7-7 7-14z';
const POLO = 'M14 2l6 6 6-6 9 4 4 12-5 2v21a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V20l-5-2L5 6z';

/** White or black, whichever reads better on a club's colour, by WCAG's luminance. */
function inkOn(color: string): string {
  const channel = (at: number): number => (parseInt(color.slice(at, at + 2), 16) / 255) ** 2.2;
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5) > 0.18
    ? '#000000'
    : '#FFFFFF';
}

interface Props {
  /** Without a club it is an empty slot. */
  club: { color: string; shortName: string } | undefined;
  coach?: boolean;
  size?: number;
}

export function Jersey({ club, coach, size = 36 }: Props): ReactElement {
  const theme = useTheme();
  const outline = coach ? POLO : VEST;
  return (
    <Svg aria-hidden width={size} height={size * 1.1} viewBox="0 0 40 44">
      {club ? (
        <>
          <Path
            d={outline}
            fill={club.color}
            stroke={theme.text}
            strokeOpacity={0.45}
            strokeLinejoin="round"
          />
          <Text
            x={20}
            y={31}
            textAnchor="middle"
            fontFamily={font.bold}
            fontSize={coach ? 10 : 11.5}
            fill={inkOn(club.color)}
          >
            {club.shortName.slice(0, 3)}
          </Text>
        </>
      ) : (
        <>
          <Path
            d={outline}
            fill={theme.text}
            fillOpacity={0.08}
            stroke={theme.text}
            strokeOpacity={0.7}
            strokeDasharray="3 2.5"
          />
          <Path d="M14 26h12M20 20v12" stroke={theme.text} strokeWidth={2} strokeLinecap="round" />
        </>
      )}
    </Svg>
  );
}
