import type { Round } from '@fba/core/api/league';
import type { Listing } from '@fba/core/rules/almanac';
import type { Board, Place } from '@fba/core/rules/board';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSeason } from '../../data/season';
import { percent } from '../../ui/format';
import { Row, useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, themedStyles } from '../../ui/theme';
import { useOpenMember } from '../member-row';
import { Floor } from './floor';
import { Tile, type TileFigures } from './tile';

const useStyles = themedStyles((theme) => ({
  court: {
    borderRadius: radius.lg,
    overflow: 'hidden',
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
    gap: space.lg,
    backgroundColor: theme.court.far,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: space.sm,
    columnGap: 2,
  },
  wings: { justifyContent: 'space-between', paddingHorizontal: space.lg },
  baseline: { flexDirection: 'row' },
  post: { flexShrink: 1, columnGap: space.sm },
  corner: { flexGrow: 1, flexBasis: 0, minWidth: 66, alignItems: 'flex-end', paddingHorizontal: 2 },
  bench: {
    borderRadius: radius.lg,
    backgroundColor: theme.card,
    paddingVertical: space.sm,
    gap: space.sm,
  },
  benchLabels: { paddingHorizontal: space.md },
  sixthMan: { width: 1, backgroundColor: theme.line },
}));

interface Props {
  board: Board;
  round: Round;
  figures: (listing: Listing) => TileFigures;
  /** By default a tap opens the member's page. */
  onPress?: (place: number) => void;
  onLongPress?: (place: number) => void;
}

/** The starters in rows by position, the coach in the corner, and the bench if the season has one. */
export function Court({ board, round, figures, onPress, onLongPress }: Props): ReactElement {
  const styles = useStyles();
  const season = useSeason();
  const openMember = useOpenMember();
  const width = useContentWidth() - 2 * space.xs;
  const market = season.almanac.market(round.number);
  const { bench } = season.rules;

  const tile = (place: Place, across: number): ReactElement => {
    const index = board.places.indexOf(place);
    const listing = market.get(place.id ?? '');
    // Injuries and game days are today's news: a finished round shows neither.
    const member = round.state === 'processed' ? undefined : season.member(place.id ?? '');
    const gameDay =
      round.gameDays.indexOf((member && season.game(member.teamId, round.number)?.gameDay) ?? '') +
      1;
    return (
      <Tile
        key={index}
        slot={place.slot}
        role={place.role}
        name={listing?.name}
        club={listing && season.team(listing.teamId)}
        captain={place.id !== null && place.id === board.captainId}
        gameDay={gameDay > 0 && round.gameDays.length > 1 ? gameDay : undefined}
        injury={member && 'injuryStatus' in member ? member.injuryStatus : undefined}
        room={width / Math.max(3, across) - 2}
        onPress={() => (onPress ? onPress(index) : openMember(place.id ?? ''))}
        onLongPress={onLongPress && (() => onLongPress(index))}
        {...(listing && figures(listing))}
      />
    );
  };
  const line = (places: Place[], across = places.length): ReactElement[] =>
    places.map((place) => tile(place, across));
  const inRole = (role: Place['role']): Place[] =>
    board.places.filter((place) => place.role === role);
  const starting = (slot: Place['slot']): Place[] =>
    inRole('starter').filter((place) => place.slot === slot);
  const reserves = inRole('sixthMan').length + inRole('bench').length;
  const baseline = starting('center').length + 2;

  return (
    <>
      <View role="group" aria-label="Court" style={styles.court}>
        <Floor />
        <View style={styles.baseline}>
          <View style={styles.corner} />
          <View style={[styles.line, styles.post]}>{line(starting('center'), baseline)}</View>
          <View style={styles.corner}>{line(inRole('coach'), Math.max(4, baseline))}</View>
        </View>
        <View style={[styles.line, starting('forward').length === 2 && styles.wings]}>
          {line(starting('forward'))}
        </View>
        <View style={styles.line}>{line(starting('guard'))}</View>
      </View>
      {bench && reserves > 0 && (
        <View role="group" aria-label="Bench" style={styles.bench}>
          <Row spread style={styles.benchLabels}>
            <Text kind="note">6th man</Text>
            <Text kind="note">{`Bench · counts ${bench.multiplier === 0.5 ? 'half' : percent(bench.multiplier)}`}</Text>
          </Row>
          <View style={styles.line}>
            {line(inRole('sixthMan'), reserves)}
            <View style={styles.sixthMan} />
            {line(inRole('bench'), reserves)}
          </View>
        </View>
      )}
    </>
  );
}
