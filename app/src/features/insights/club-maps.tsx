import type { Position } from '@fba/core/api/fields';
import type { Insights } from '@fba/core/api/forecasts';
import { POSITIONS } from '@fba/core/rules/squad';
import { meanBy, sumBy } from 'es-toolkit/math';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSeason } from '../../data/season';
import { useNavigator } from '../../navigation/routes';
import { defenseHeat, difficultyHeat } from '../../parts/heat';
import { SLOT_NAMES } from '../../parts/words';
import { HeatCell } from '../../ui/charts/bars';
import { Segmented } from '../../ui/choices';
import { figure } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { Touch } from '../../ui/touch';

const MAPS = { defense: 'Defenses', schedule: 'Next five rounds' };

const useStyles = themedStyles(() => ({
  map: { gap: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: 2 },
  name: { width: '38%' },
  code: { width: 36 },
  head: { flex: 1 },
}));

function ClubLine({
  teamId,
  short,
  children,
}: {
  teamId: string;
  short?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const navigator = useNavigator();
  const team = useSeason().team(teamId);
  return (
    <Touch onPress={() => navigator.push('Team', { id: teamId })} style={styles.line}>
      <Text kind="note" tone="text" compact style={short ? styles.code : styles.name}>
        {short ? team?.shortName : team?.name}
      </Text>
      {children}
    </Touch>
  );
}

function DefenseMap({ insights: { defense } }: { insights: Insights }): ReactElement {
  const styles = useStyles();
  const { teams } = useSeason().league;
  const [by, setBy] = useState<Position>();
  const clubs = teams
    .map(({ id }) => {
      const ratings = POSITIONS.flatMap(
        (position) => defense.find((one) => one.teamId === id && one.position === position) ?? [],
      );
      return {
        id,
        ratings,
        allowed: sumBy(ratings, (one) => (!by || one.position === by ? one.pointsAllowedPer40 : 0)),
      };
    })
    .sort((a, b) => b.allowed - a.allowed);
  return (
    <Card title="Points allowed per 40" aside="weakest first" style={styles.map}>
      <Row gap="xs">
        <Column style={styles.name} />
        {POSITIONS.map((position) => (
          <Touch
            key={position}
            role="checkbox"
            aria-checked={position === by}
            aria-label={`Sort by ${position}s`}
            onPress={() => setBy(position === by ? undefined : position)}
            style={styles.head}
          >
            <Text
              kind="tiny"
              center
              tone={position === by ? 'accent' : 'quiet'}
            >{`${SLOT_NAMES[position]}s${position === by ? ' ▼' : ''}`}</Text>
          </Touch>
        ))}
      </Row>
      {clubs.map(({ id, ratings }) => (
        <ClubLine key={id} teamId={id}>
          {ratings.map(({ position, rank, pointsAllowedPer40 }) => (
            <HeatCell
              key={position}
              heat={defenseHeat(rank, teams.length)}
              label={figure(pointsAllowedPer40)}
            />
          ))}
        </ClubLine>
      ))}
    </Card>
  );
}

function ScheduleMap({ insights: { outlooks } }: { insights: Insights }): ReactElement {
  const styles = useStyles();
  const season = useSeason();
  const rounds = [
    ...new Set(outlooks.flatMap(({ games }) => games.map(({ round }) => round))),
  ].sort((a, b) => a - b);
  const hardness = ({ games }: (typeof outlooks)[number]): number =>
    meanBy(games, ({ difficulty }) => difficulty);
  const clubs = outlooks
    .filter(({ games }) => games.length > 0)
    .sort((a, b) => hardness(a) - hardness(b));
  return (
    <Card title="Easiest schedule first" aside="1 easy, 5 hard" style={styles.map}>
      <Row gap="xs" style={{ paddingVertical: space.sm }}>
        <Column style={styles.code} />
        {rounds.map((round) => (
          <Text key={round} kind="tiny" tone="quiet" center grow>{`R${round}`}</Text>
        ))}
      </Row>
      {clubs.length === 0 && <Text tone="quiet">No fixtures are known.</Text>}
      {clubs.map(({ teamId, games }) => (
        <ClubLine key={teamId} teamId={teamId} short>
          {rounds.map((round) => {
            const game = games.find((one) => one.round === round);
            if (!game)
              return (
                <Text key={round} kind="note" center grow>
                  –
                </Text>
              );
            return (
              <HeatCell
                key={round}
                heat={difficultyHeat(game.difficulty)}
                label={String(game.difficulty)}
                note={`${game.home ? '' : '@'}${season.team(game.opponentId)?.shortName}`}
              />
            );
          })}
        </ClubLine>
      ))}
    </Card>
  );
}

export function ClubMaps({ insights }: { insights: Insights }): ReactElement {
  const [map, setMap] = useState<keyof typeof MAPS>('defense');
  return (
    <>
      <Segmented label="Clubs" options={MAPS} value={map} onChange={setMap} />
      {map === 'defense' ? <DefenseMap insights={insights} /> : <ScheduleMap insights={insights} />}
    </>
  );
}
