import type { Insights } from '@fba/core/api/forecasts';
import type { Team } from '@fba/core/api/league';
import { POSITIONS } from '@fba/core/rules/squad';
import { useState, type ReactElement } from 'react';
import { useInsights } from '../../data/forecasts';
import { useSeason } from '../../data/season';
import type { ScreenProps } from '../../navigation/routes';
import { defenseHeat, difficultyHeat } from '../../parts/heat';
import { sortMembers } from '../../parts/market/filters';
import { MemberLink } from '../../parts/member-row';
import { Missing } from '../../parts/missing';
import { PremiumBlock } from '../../parts/premium';
import { Screen } from '../../parts/screen';
import { dotted, nextFixtureOf, opponentOf, resultOf, SLOT_NAMES } from '../../parts/words';
import { HeatCell } from '../../ui/charts/bars';
import { Segmented } from '../../ui/choices';
import { figure, moment } from '../../ui/format';
import { Jersey } from '../../ui/jersey';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CoachAnalyticsCard } from './coach-analytics';
import { RoundLine } from './game-log';
import { ShareLink } from './share-link';

const VIEWS = { roster: 'Roster', schedule: 'Schedule', coach: 'Coach' };

function Defense({ team, insights }: { team: Team; insights: Insights }): ReactElement {
  const season = useSeason();
  const clubs = season.league.teams.length;
  const ratings = POSITIONS.flatMap(
    (position) =>
      insights.defense.find((one) => one.teamId === team.id && one.position === position) ?? [],
  );
  const ahead = insights.outlooks.find(({ teamId }) => teamId === team.id)?.games ?? [];
  return (
    <>
      <Card title="Defense by position">
        <Row gap="xs">
          {ratings.map(({ position, rank, pointsAllowedPer40 }) => (
            <HeatCell
              key={position}
              heat={defenseHeat(rank, clubs)}
              label={`${figure(pointsAllowedPer40)} · #${rank}`}
              note={`${SLOT_NAMES[position]}s`}
            />
          ))}
        </Row>
        <Text kind="note">{`Fantasy points allowed per 40 minutes. #1 is the strongest of ${clubs} defenses.`}</Text>
      </Card>
      {ahead.length > 0 && (
        <Card title="Next five rounds" aside="1 easy, 5 hard">
          <Row gap="xs">
            {ahead.map(({ round, opponentId, home, difficulty }) => (
              <HeatCell
                key={round}
                heat={difficultyHeat(difficulty)}
                label={String(difficulty)}
                note={`${home ? 'vs' : 'at'} ${season.team(opponentId)?.shortName}`}
              />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}

function Roster({ team }: { team: Team }): ReactElement {
  const { players, season } = useSeason().league;
  const roster = players.filter(
    ({ teamId, leftAfterRound }) =>
      teamId === team.id && season.currentRound <= (leftAfterRound ?? Infinity),
  );
  return (
    <Card title="Roster" aside="average">
      {sortMembers(roster, 'average', undefined).map(({ id, stats }) => (
        <MemberLink key={id} id={id}>
          <Text kind="heading" numeric>
            {figure(stats.average)}
          </Text>
        </MemberLink>
      ))}
    </Card>
  );
}

function Schedule({ team }: { team: Team }): ReactElement {
  const season = useSeason();
  const games = season.league.games.filter(
    ({ homeTeamId, awayTeamId }) => homeTeamId === team.id || awayTeamId === team.id,
  );
  const sections = {
    'To come': games.filter(({ homeScore }) => homeScore === null),
    Results: games.filter(({ homeScore }) => homeScore !== null).reverse(),
  };
  return (
    <>
      {Object.entries(sections).map(([title, list]) => (
        <Card key={title} title={title}>
          {list.length === 0 && <Text tone="quiet">No games.</Text>}
          {list.map((game) => (
            <RoundLine
              key={game.id}
              round={game.round}
              title={opponentOf(season, game, team.id, 'name')}
              note={dotted(moment(game.tipOff), game.status !== 'scheduled' && game.status)}
              figure={resultOf(game, team.id)}
            />
          ))}
        </Card>
      ))}
    </>
  );
}

function Coaching({ team }: { team: Team }): ReactElement {
  const coach = useSeason().member(team.coachId ?? '');
  return (
    <>
      <Card title="Coach" aside="average">
        {coach ? (
          <MemberLink id={coach.id}>
            <Text kind="heading" numeric>
              {figure(coach.stats.average)}
            </Text>
          </MemberLink>
        ) : (
          <Text tone="quiet">No coach is listed.</Text>
        )}
      </Card>
      {coach && <CoachAnalyticsCard coachId={coach.id} />}
    </>
  );
}

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactElement {
  const season = useSeason();
  const insights = useInsights();
  const [view, setView] = useState<keyof typeof VIEWS>('roster');
  const team = season.team(route.params.id);
  if (!team) return <Missing what="team" />;
  const next = nextFixtureOf(season, team.id);
  return (
    <Screen
      title={team.name}
      subtitle={dotted(`${team.wins}–${team.losses}`, next && `next: ${next}`)}
      emblem={<Jersey club={team} size={40} />}
    >
      <PremiumBlock
        of={insights}
        title="Defense by position"
        pitch="What this club allows to guards, forwards and centers, and how hard its next five rounds are."
      >
        {(data) => <Defense team={team} insights={data} />}
      </PremiumBlock>
      <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'roster' && <Roster team={team} />}
      {view === 'schedule' && <Schedule team={team} />}
      {view === 'coach' && <Coaching team={team} />}
      <ShareLink page="team" id={team.id} name={team.name} />
    </Screen>
  );
}
