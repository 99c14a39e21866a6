import type { Projection } from '@fba/core/api/forecasts';
import type { LogRow } from '@fba/core/api/league';
import { useState, type ReactElement } from 'react';
import { useProjections } from '../../data/forecasts';
import { useSeason } from '../../data/season';
import type { ScreenProps } from '../../navigation/routes';
import { askForMember } from '../../parts/market/member-search';
import { PremiumBlock } from '../../parts/premium';
import { Screen } from '../../parts/screen';
import { nextFixtureOf } from '../../parts/words';
import { Chip } from '../../ui/choices';
import { figure, percent } from '../../ui/format';
import { Plus, X } from '../../ui/icons';
import { Jersey } from '../../ui/jersey';
import { Row } from '../../ui/layout';
import { figureRow, Table, type TableRow } from '../../ui/table';
import { Text } from '../../ui/text';
import { per40, perGame } from './stats';

const MOST = 3;

const forecastRows = (projections: (Projection | undefined)[]): TableRow[] => [
  figureRow(
    'Projection',
    projections.map((one) => one?.expectedPoints),
    figure,
    'higher',
  ),
  {
    label: '8 games in 10',
    cells: projections.map((one) =>
      one && one.high > one.low ? `${figure(one.low, 0)} to ${figure(one.high, 0)}` : '–',
    ),
  },
  figureRow(
    'Plays',
    projections.map((one) => (one?.fixture === 'moved' ? null : one?.playProbability)),
    percent,
    'higher',
  ),
  figureRow(
    'Matchup',
    projections.map((one) => (one?.fixture === 'scheduled' ? one.matchupDifficulty : null)),
    (level) => `${level} of 5`,
    'lower',
  ),
  figureRow(
    'Value',
    projections.map((one) => one?.valueRating),
    String,
    'higher',
  ),
  figureRow(
    'Risk',
    projections.map((one) => one?.riskRating),
    String,
    'lower',
  ),
];

const seasonRows = (logs: LogRow[][]): TableRow[] => [
  figureRow(
    'Average',
    logs.map((log) => perGame(log, 'FP')),
    figure,
    'higher',
  ),
  figureRow(
    'Last five',
    logs.map((log) => perGame(log.slice(-5), 'FP')),
    figure,
    'higher',
  ),
  figureRow(
    'Per 40',
    logs.map((log) => per40(log, 'FP')),
    figure,
    'higher',
  ),
  ...Object.entries({
    Minutes: 'MIN',
    Points: 'PTS',
    Rebounds: 'REB',
    Assists: 'AST',
  } as const).map(([label, statistic]) =>
    figureRow(
      label,
      logs.map((log) => perGame(log, statistic)),
      figure,
      'higher',
    ),
  ),
  figureRow(
    'Games',
    logs.map((log) => log.length),
    String,
  ),
];

export function ComparePlayersScreen({ route }: ScreenProps<'ComparePlayers'>): ReactElement {
  const season = useSeason();
  const projections = useProjections(season.open?.number);
  const [ids, setIds] = useState([route.params.id]);
  const all = season.league.players;
  const players = ids.flatMap((id) => all.find((player) => player.id === id) ?? []);

  const add = (): void =>
    askForMember('Compare with', {
      members: all.filter(({ id }) => !ids.includes(id)),
      first: all.filter(({ position }) => position === players[0]?.position).map(({ id }) => id),
      onChoose: (id) => setIds([...ids, id]),
    });

  return (
    <Screen title="Compare players">
      <Row wrap style={{ rowGap: 0 }}>
        {players.length > 1 &&
          players.map(({ id, name }) => (
            <Chip
              key={id}
              icon={X}
              label={season.almanac.shortenName(name)}
              spoken={`Remove ${name}`}
              onPress={() => setIds(ids.filter((other) => other !== id))}
            />
          ))}
        {players.length < MOST && <Chip icon={Plus} label="Add a player" onPress={add} />}
      </Row>
      <Table
        label="Players side by side"
        heads={players.map(({ name, teamId }) => (
          <>
            <Jersey club={season.team(teamId)} />
            <Text kind="tiny" center style={{ alignSelf: 'stretch' }}>
              {season.almanac.shortenName(name)}
            </Text>
          </>
        ))}
        rows={[
          figureRow(
            'Price',
            players.map(({ price }) => price),
            figure,
            'lower',
          ),
          {
            label: 'Next game',
            cells: players.map(({ teamId }) => nextFixtureOf(season, teamId) ?? '–'),
          },
          { label: 'Status', cells: players.map(({ injuryStatus }) => injuryStatus) },
          ...(projections.data
            ? forecastRows(players.map(({ id }) => projections.data.get(id)))
            : []),
          ...seasonRows(players.map(({ id }) => season.almanac.history(id)?.log ?? [])),
        ]}
      />
      <PremiumBlock
        of={projections}
        title="Projections"
        pitch="Next round’s points, range, value and risk for each of them."
      >
        {() => null}
      </PremiumBlock>
    </Screen>
  );
}
