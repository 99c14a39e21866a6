import type { Team } from '@fba/core/api/league';
import type { Role } from '@fba/core/rules/roles';
import type { Slot } from '@fba/core/rules/squad';
import { clamp } from 'es-toolkit/math';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Jersey } from '../../ui/jersey';
import { Text } from '../../ui/text';
import { radius, themedStyles, useTheme, type Theme } from '../../ui/theme';
import { Touch } from '../../ui/touch';
import { ROLE_NAMES, SLOT_NAMES } from '../words';
import type { TileStatus } from './tile-status';

const useStyles = themedStyles((theme) => ({
  tile: { alignItems: 'center', justifyContent: 'flex-start' },
  plate: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: 2,
    paddingHorizontal: 3,
    paddingVertical: 3,
    borderRadius: radius.sm,
    backgroundColor: theme.court.plate,
  },
  offCourt: { backgroundColor: theme.ground },
  badge: {
    position: 'absolute',
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: theme.line,
  },
  badgeText: { fontSize: 10 },
  topLeft: { top: -4, left: -13 },
  topRight: { top: -4, right: -11 },
  bottomLeft: { bottom: -4, left: -11 },
  bottomRight: { bottom: -5, right: -11 },
}));

function Badge({
  label,
  at,
  fill,
}: {
  label: string;
  at: 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';
  fill?: keyof Theme['fill'];
}): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.badge, styles[at], fill && { backgroundColor: theme.fill[fill] }]}>
      <Text
        kind="tiny"
        center
        allowFontScaling={false}
        tone={fill ? 'onFill' : 'text'}
        style={styles.badgeText}
      >
        {label}
      </Text>
    </View>
  );
}

/** What a screen says about one member of the court. */
export interface TileFigures {
  points?: string;
  price?: string;
  isNew?: boolean;
}

interface Props extends TileFigures, TileStatus {
  /** Passed to `onPress` and `onLongPress`. */
  index: number;
  slot: Slot;
  role: Role;
  /** Undefined for an empty slot. */
  name?: string;
  shortName?: string;
  club?: Team;
  captain: boolean;
  /** The tile exceeds this width only if the name overflows it at the minimum font size. */
  availableWidth: number;
  onPress: (index: number) => void;
  onLongPress?: (index: number) => void;
}

/** Inter's mean letter width, in font sizes. */
const LETTER_WIDTH_EM = 0.6;

export const Tile = memo(function Tile({
  index,
  slot,
  role,
  name,
  shortName,
  club,
  captain,
  gameDay,
  hasMovedGame,
  availability,
  points,
  price,
  isNew,
  availableWidth,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const isReserve = role === 'bench' || role === 'sixthMan';
  const label = shortName ?? SLOT_NAMES[slot];
  const getFittingFontSize = (text: string): number =>
    (availableWidth - 6) / (LETTER_WIDTH_EM * text.length);
  const lines =
    getFittingFontSize(label) >= 9.5 ? [label] : label.replace('-', '- ').split(/ (.*)/, 2);
  const fontSize = clamp(Math.min(...lines.map(getFittingFontSize)), 9, 12);
  const labelParts = [
    name ?? `Add a ${slot}`,
    name && slot,
    isReserve && ROLE_NAMES[role].toLowerCase(),
    captain && 'captain',
    availability !== 'fit' && availability,
    isNew && 'new',
    gameDay && `day ${gameDay}`,
    hasMovedGame && 'game moved',
    points && `${points} points`,
    price && `${price} credits`,
  ];
  return (
    <Touch
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(index)}
      onLongPress={onLongPress && (() => onLongPress(index))}
      delayLongPress={350}
      style={[styles.tile, { minWidth: clamp(availableWidth - 12, 44, 76) }]}
    >
      <View>
        <Jersey club={club} coach={slot === 'coach'} size={isReserve ? 32 : 38} />
        {gameDay !== undefined && <Badge label={`D${gameDay}`} at="topLeft" />}
        {hasMovedGame && <Badge label="AVG" at="topLeft" fill="caution" />}
        {captain && <Badge label="C" at="topRight" fill="accent" />}
        {slot === 'coach' && name !== undefined && <Badge label="HC" at="topRight" />}
        {isNew && <Badge label="IN" at="bottomLeft" fill="good" />}
        {availability === 'out' && <Badge label="OUT" at="bottomRight" fill="bad" />}
        {availability === 'doubtful' && <Badge label="?" at="bottomRight" fill="caution" />}
      </View>
      <View style={[styles.plate, isReserve && styles.offCourt]}>
        <Text
          kind="tiny"
          center
          tone={availability === 'out' ? 'bad' : 'text'}
          style={{ fontSize }}
        >
          {lines.join('\n')}
        </Text>
        {(points ?? price) !== undefined && (
          <Text kind="tiny" center tone="quiet">
            <Text kind="tiny" tone="accent">
              {points}
            </Text>
            {points !== undefined && price !== undefined && (availableWidth < 66 ? '\n' : ' · ')}
            {price}
            {points === undefined && ' cr'}
          </Text>
        )}
      </View>
    </Touch>
  );
});
