import type { Listing } from '@fba/core/rules/almanac';
import { boardOf } from '@fba/core/rules/board';
import { costOf } from '@fba/core/rules/lineup';
import { formatTenths, toCredits } from '@fba/core/rules/money';
import { weightOf } from '@fba/core/rules/roles';
import { budgetAfter, type FieldedTeam } from '@fba/core/rules/timeline';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useIsUnsent, useLineups } from '../../data/lineups';
import { useSeason } from '../../data/season';
import { useNavigator } from '../../navigation/routes';
import { Court } from '../../parts/court/court';
import type { TileFigures } from '../../parts/court/tile';
import { askForCredits, ENTER_CREDITS } from '../../parts/credits-sheet';
import { useSaving } from '../../parts/saving';
import { dotted } from '../../parts/words';
import { MenuItem } from '../../ui/button';
import { Chip } from '../../ui/choices';
import { Stat } from '../../ui/figures';
import { exact } from '../../ui/format';
import { CalendarClock, Pencil, Wallet } from '../../ui/icons';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const SOURCES = {
  recorded: 'Recorded by you',
  locked: 'From your locked draft',
  carried: 'Carried over: no draft was locked',
};

export function FieldedRound({ team }: { team: FieldedTeam }): ReactElement {
  const { almanac, rules, lastStarted } = useSeason();
  const { fielded } = useLineups();
  const navigator = useNavigator();
  const { record } = useSaving();
  const { round, lineup } = team;
  const unsent = useIsUnsent(lineup.id);
  const market = almanac.market(round.number);
  const budget = budgetAfter(almanac, team);
  // A carried team has the credits of the round that it comes from. Storing them there keeps it carried.
  const sourceRound = almanac.round(lineup.roundId) ?? round;

  const figures = ({ id, tenths }: Listing): TileFigures => {
    if (team.points === null) return { price: formatTenths(tenths) };
    const score = almanac.score(id, round.number);
    return {
      points: score ? exact(score.points * weightOf(rules, lineup, id, score.moved)) : 'pending',
    };
  };

  return (
    <>
      <Card>
        <Row spread wrap>
          <Stat
            label={`Round ${round.number}`}
            value={
              team.points === null
                ? round.state === 'completed'
                  ? 'Soon'
                  : 'Live'
                : exact(team.points)
            }
          />
          <Stat label="Season" value={exact(sumBy(fielded, ({ points }) => points ?? 0))} />
          <Stat
            label="Budget"
            value={formatTenths(budget)}
            change={toCredits(budget - team.bank - costOf(market, lineup))}
          />
        </Row>
      </Card>
      {team.points === null && round.id === lastStarted?.id && (
        <Card>
          <MenuItem
            icon={CalendarClock}
            tone="accent"
            label="Game-day moves"
            note="Type in the scores so far, and see whom to captain or bring on."
            onPress={() => navigator.navigate('GameDay')}
          />
        </Card>
      )}
      <Court board={boardOf(rules, market, lineup)} round={round} figures={figures} />
      <Column>
        <Text kind="note">
          {dotted(
            SOURCES[team.source],
            `${formatTenths(team.bank)} credits left`,
            unsent && 'waiting to sync',
          )}
        </Text>
        <Row wrap style={{ rowGap: 0 }}>
          <Chip
            icon={Pencil}
            label="Edit team"
            onPress={() => navigator.navigate('Record', { roundId: round.id })}
          />
          <Chip
            icon={Wallet}
            label={ENTER_CREDITS}
            onPress={() =>
              askForCredits(round.number, (bank) => void record(sourceRound, lineup, { bank }))
            }
          />
        </Row>
      </Column>
    </>
  );
}
