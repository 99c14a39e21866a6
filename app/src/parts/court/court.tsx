import type { Round } from '@fba/core/api/league';
import type { Listing } from '@fba/core/rules/almanac';
import type { Board, Place } from '@fba/core/rules/board';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useSeason } from '../../data/season';
import { percent } from '../../ui/format';
import { Row, useTextWidth } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MAX_FONT_SCALE, radius, space, themedStyles } from '../../ui/theme';
import { useOpenMember } from '../member-row';
import { Floor } from './floor';
import { Tile, type TileFigures } from './tile';
import { getTileStatus } from './tile-status';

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
  /** Receives an index into `board.places`. By default a tap opens the member's page. */
  onPress?: (index: number) => void;
  onLongPress?: (index: number) => void;
}

/** The starters in rows by position, the coach in the corner, and the bench if the season has one. */
export function Court({ board, round, figures, onPress, onLongPress }: Props): ReactElement {
  const styles = useStyles();
  const season = useSeason();
  const openMember = useOpenMember();
  const width = useTextWidth(MAX_FONT_SCALE.control) - 2 * space.xs;
  const market = season.almanac.market(round.number);
  const { bench } = season.rules;
  // The handlers keep their identity, so an edit renders only the tiles that it changes.
  const handlePress = useLatestCallback((index: number) =>
    onPress ? onPress(index) : openMember(board.places[index]?.id ?? ''),
  );
  const handleLongPress = useLatestCallback((index: number) => onLongPress?.(index));

  const renderTile = (entry: Place, columnCount: number): ReactElement => {
    const index = board.places.indexOf(entry);
    const listing = market.get(entry.id ?? '');
    return (
      <Tile
        key={index}
        index={index}
        slot={entry.slot}
        role={entry.role}
        name={listing?.name}
        shortName={listing && season.almanac.shortenName(listing.name)}
        club={listing && season.team(listing.teamId)}
        captain={entry.id !== null && entry.id === board.captainId}
        availableWidth={width / Math.max(3, columnCount) - 2}
        onPress={handlePress}
        onLongPress={onLongPress && handleLongPress}
        {...(listing && getTileStatus(season, round, listing))}
        {...(listing && figures(listing))}
      />
    );
  };
  const renderRow = (entries: Place[], columnCount?: number): ReactElement[] =>
    entries.map((entry) => renderTile(entry, columnCount ?? entries.length));
  const getByRole = (role: Place['role']): Place[] =>
    board.places.filter((entry) => entry.role === role);
  const getStarters = (slot: Place['slot']): Place[] =>
    getByRole('starter').filter((entry) => entry.slot === slot);
  const reserveCount = getByRole('sixthMan').length + getByRole('bench').length;
  const topColumnCount = getStarters('center').length + 2;

  return (
    <>
      <View role="group" aria-label="Court" style={styles.court}>
        <Floor />
        <View style={styles.baseline}>
          <View style={styles.corner} />
          <View style={[styles.line, styles.post]}>
            {renderRow(getStarters('center'), topColumnCount)}
          </View>
          <View style={styles.corner}>
            {renderRow(getByRole('coach'), Math.max(4, topColumnCount))}
          </View>
        </View>
        <View style={[styles.line, getStarters('forward').length === 2 && styles.wings]}>
          {renderRow(getStarters('forward'))}
        </View>
        <View style={styles.line}>{renderRow(getStarters('guard'))}</View>
      </View>
      {bench && reserveCount > 0 && (
        <View role="group" aria-label="Bench" style={styles.bench}>
          <Row spread style={styles.benchLabels}>
            <Text kind="note">6th man</Text>
            <Text kind="note">{`Bench · counts ${bench.multiplier === 0.5 ? 'half' : percent(bench.multiplier)}`}</Text>
          </Row>
          <View style={styles.line}>
            {renderRow(getByRole('sixthMan'), reserveCount)}
            <View style={styles.sixthMan} />
            {renderRow(getByRole('bench'), reserveCount)}
          </View>
        </View>
      )}
    </>
  );
}
