import type { Player, Team } from '@fba/core/api/league';
import { surnameOf } from '@fba/core/names';
import type { Role } from '@fba/core/rules/roles';
import type { Slot } from '@fba/core/rules/squad';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Jersey } from '../../ui/jersey';
import { Text } from '../../ui/text';
import { radius, themedStyles, useTheme, type Theme } from '../../ui/theme';
import { Touch } from '../../ui/touch';
import { ROLE_NAMES, SLOT_NAMES } from '../words';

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
  topLeft: { top: -2, left: -10 },
  topRight: { top: -2, right: -8 },
  bottomLeft: { bottom: -3, left: -12 },
  bottomRight: { bottom: -3, right: -12 },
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

interface Props extends TileFigures {
  slot: Slot;
  role: Role;
  /** Undefined for an empty place. */
  name?: string;
  club?: Team;
  captain: boolean;
  gameDay?: number;
  injury?: Player['injuryStatus'];
  /** The width that its row can spare. A name that can't be set smaller takes more. */
  room: number;
  onPress: () => void;
  onLongPress?: () => void;
}

/** Inter's mean letter width, in font sizes. */
const LETTER = 0.6;

export function Tile({
  slot,
  role,
  name,
  club,
  captain,
  gameDay,
  injury,
  points,
  price,
  isNew,
  room,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const reserve = role === 'bench' || role === 'sixthMan';
  const label = name === undefined ? SLOT_NAMES[slot] : surnameOf(name);
  const fitting = (text: string): number => (room - 6) / (LETTER * text.length);
  const lines = fitting(label) >= 9.5 ? [label] : label.replace('-', '- ').split(/ (.*)/, 2);
  const fontSize = clamp(Math.min(...lines.map(fitting)), 9, 12);
  const spoken = [
    name ?? `Add a ${slot}`,
    name && slot,
    reserve && ROLE_NAMES[role].toLowerCase(),
    captain && 'captain',
    injury !== 'fit' && injury,
    isNew && 'new',
    gameDay && `day ${gameDay}`,
    points && `${points} points`,
    price && `${price} credits`,
  ];
  return (
    <Touch
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      delayLongPress={350}
      style={[styles.tile, { minWidth: clamp(room - 12, 44, 76) }]}
    >
      <View>
        <Jersey club={club} coach={slot === 'coach'} size={reserve ? 32 : 38} />
        {gameDay !== undefined && <Badge label={`D${gameDay}`} at="topLeft" />}
        {captain && <Badge label="C" at="topRight" fill="accent" />}
        {isNew && <Badge label="IN" at="bottomLeft" fill="good" />}
        {injury === 'out' && <Badge label="OUT" at="bottomRight" fill="bad" />}
        {injury === 'doubtful' && <Badge label="?" at="bottomRight" fill="caution" />}
      </View>
      <View style={[styles.plate, reserve && styles.offCourt]}>
        <Text kind="tiny" center tone={injury === 'out' ? 'bad' : 'text'} style={{ fontSize }}>
          {lines.join('\n')}
        </Text>
        {(points ?? price) !== undefined && (
          <Text kind="tiny" center tone="quiet">
            <Text kind="tiny" tone="accent">
              {points}
            </Text>
            {points !== undefined && price !== undefined && (room < 66 ? '\n' : ' · ')}
            {price}
            {points === undefined && ' cr'}
          </Text>
        )}
      </View>
    </Touch>
  );
}
