import type { Tier } from '@fba/core/api/fields';
import { TIER_NAMES } from '@fba/core/rules/plans';
import { useId, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import Svg, { Circle, FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';
import type { Premium } from '../data/forecasts';
import { useNavigator } from '../navigation/routes';
import { Button } from '../ui/button';
import { Pill } from '../ui/figures';
import { CalendarClock, Lock } from '../ui/icons';
import { Card, Column } from '../ui/layout';
import { Notice, Skeleton } from '../ui/states';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

const ROW = 44;
/** react-native-svg takes it in physical pixels on Android, and in points elsewhere. */
const BLUR_STD_DEV = 4 * (Platform.OS === 'android' ? PixelRatio.get() : 1);

export function TierPill({ tier, locked }: { tier: Tier; locked?: boolean }): ReactElement {
  const tone = ({ free: 'quiet', pro: 'accent', ultra: 'ultra' } as const)[tier];
  return <Pill label={TIER_NAMES[tier]} tone={tone} icon={locked ? Lock : undefined} />;
}

/** Shapes only: no figure, real or made up, lies under the blur. */
function BlurredRows({ rows }: { rows: number }): ReactElement {
  const { fill, quiet, ultra } = useTheme();
  const id = useId().replace(/\W/g, '');
  const colors = [fill.good, ultra, fill.bad, fill.caution];
  return (
    <Svg aria-hidden width="100%" height={rows * ROW} style={StyleSheet.absoluteFill}>
      <Filter id={id}>
        <FeGaussianBlur stdDeviation={BLUR_STD_DEV} />
      </Filter>
      <G filter={`url(#${id})`} opacity={0.5}>
        {Array.from({ length: rows }, (_, row) => (
          <G key={row} transform={`translate(0 ${row * ROW})`}>
            <Circle cx={24} cy={22} r={13} fill={colors[row % colors.length]} />
            <Rect x={48} y={11} width={`${38 - (row % 3) * 7}%`} height={9} rx={4} fill={quiet} />
            <Rect x={48} y={27} width="20%" height={5} rx={2} fill={quiet} />
            <Rect
              x={`${62 + (row % 4) * 6}%`}
              y={16}
              width={`${34 - (row % 4) * 6}%`}
              height={12}
              rx={6}
              fill={fill.accent}
            />
          </G>
        ))}
      </G>
    </Svg>
  );
}

interface Pitch {
  title: string;
  /** What the manager would see here. */
  pitch: string;
  rows?: number;
}

export function Locked({ title, pitch, rows = 2, needs }: Pitch & { needs: Tier }): ReactElement {
  const navigator = useNavigator();
  return (
    <Card title={title} aside={<TierPill tier={needs} locked />}>
      <Text kind="note">{pitch}</Text>
      <Column style={{ minHeight: rows * ROW, alignItems: 'center', justifyContent: 'center' }}>
        <BlurredRows rows={rows} />
        <Button
          kind="primary"
          icon={Lock}
          label={`Upgrade to ${TIER_NAMES[needs]}`}
          onPress={() => navigator.navigate('Paywall', { needs })}
        />
      </Column>
    </Card>
  );
}

/** Paid content, or its locked preview, skeleton, wait or failure. */
export function PremiumBlock<Data>({
  of,
  children,
  ...pitch
}: Pitch & { of: Premium<Data>; children: (data: Data) => ReactNode }): ReactNode {
  switch (of.status) {
    case 'ready':
      return children(of.data);
    case 'locked':
      return <Locked {...pitch} needs={of.needs} />;
    case 'loading':
      return <Skeleton rows={pitch.rows ?? 2} />;
    case 'pending':
      return <Notice icon={CalendarClock}>{`${of.message}.`}</Notice>;
    case 'failed':
      return (
        <Notice
          tone="caution"
          action={{ label: 'Retry', onPress: of.retry }}
        >{`${pitch.title} did not load. ${of.message}`}</Notice>
      );
  }
}
