import { bestMoves } from '@fba/core/game-day/moves';
import { boardOf } from '@fba/core/rules/board';
import type { Projections } from '@fba/core/rules/outlook';
import { roleOf } from '@fba/core/rules/roles';
import type { FieldedTeam } from '@fba/core/rules/timeline';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useProjections } from '../../data/forecasts';
import { useLineups } from '../../data/lineups';
import { useClock } from '../../data/runtime-context';
import { useSeason } from '../../data/season';
import { Court } from '../../parts/court/court';
import { MemberLink } from '../../parts/member-row';
import { Missing } from '../../parts/missing';
import { PremiumBlock } from '../../parts/premium';
import { useSaving } from '../../parts/saving';
import { Screen } from '../../parts/screen';
import { dotted, nameOf, ROLE_NAMES } from '../../parts/words';
import { Button } from '../../ui/button';
import { Input } from '../../ui/field';
import { Pill } from '../../ui/figures';
import { figure, signed } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { tell } from '../../ui/toasts';
import { MoveRow } from './move-row';
import { scoreFrom, useTypedScores } from './typed-scores';

/** Scores can be negative, and iOS's decimal pad has no minus key. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function BetweenDays({
  team,
  projections,
}: {
  team: FieldedTeam;
  projections: Projections;
}): ReactElement {
  const season = useSeason();
  const { record } = useSaving();
  const { round, lineup } = team;
  const market = season.almanac.market(round.number);
  const [typed, setTyped] = useTypedScores(round.id);
  const unknownFixtures = season.league.games.length === 0;
  const tippedOff = useClock(
    useShallow((now) =>
      lineup.playerIds.filter((id) => {
        const game = season.game(market.get(id)?.teamId ?? '', round.number);
        return game?.status === 'scheduled' && Date.parse(game.tipOff) <= now;
      }),
    ),
  );
  const listed = unknownFixtures ? lineup.playerIds : tippedOff;
  const played = unknownFixtures ? listed.filter((id) => typed[id]) : tippedOff;
  const scores = new Map(played.map((id) => [id, scoreFrom(typed[id])]));
  const missing = [...scores.values()].includes(null);
  const hasScore = [...scores.values()].some((score) => score !== null);
  const { selection, moves, expectedPoints, gain } = bestMoves(
    season.rules,
    market,
    projections,
    lineup,
    scores,
  );

  const save = async (): Promise<void> => {
    const bank = team.source === 'recorded' ? lineup.bank : undefined;
    if (!(await record(round, selection, { bank }))) return;
    tell(`Round ${round.number} is recorded with these moves`, {
      label: 'Undo',
      onPress: () => record(round, lineup, { bank }),
    });
  };

  return (
    <>
      <Card title="Scores so far" aside="undoubled">
        {listed.length === 0 && (
          <Text tone="quiet">
            None of your players has played yet. Come back after the first day’s games.
          </Text>
        )}
        {listed.map((id) => (
          <Row key={id}>
            <MemberLink
              id={id}
              note={dotted(
                ROLE_NAMES[roleOf(season.rules, lineup, id)],
                id === lineup.captainId && 'captain',
              )}
              obstacle={
                typed[id] && typed[id] !== '-' && scoreFrom(typed[id]) === null
                  ? 'Type a score, such as 12.1'
                  : undefined
              }
            />
            <Column style={{ width: 76 }}>
              <Input
                label={`${nameOf(season, id)}’s score`}
                placeholder="–"
                keyboardType={SIGNED_KEYPAD}
                maxLength={6}
                value={typed[id] ?? ''}
                onChangeText={(text) => setTyped(id, text)}
              />
            </Column>
          </Row>
        ))}
      </Card>
      {missing && (
        <Notice>
          Type each score as the official game shows it. Until then, the projection stands in for
          it.
        </Notice>
      )}
      {played.length > 0 && (
        <Card
          title="Best moves"
          aside={moves.length > 0 && <Pill tone="good" label={`${signed(gain)} expected`} />}
        >
          {moves.length === 0 && <Text kind="figure">No change</Text>}
          {moves.map((move) => (
            <MoveRow key={move.role + move.inId} move={move} projections={projections} />
          ))}
          <Text kind="note">{`Expected for the round: ${figure(expectedPoints)} points.`}</Text>
          {moves.length > 0 && (
            <Button kind="primary" label="Record as fielded" disabled={!hasScore} onPress={save} />
          )}
        </Card>
      )}
      <Court
        board={boardOf(season.rules, market, played.length > 0 ? selection : lineup)}
        round={round}
        figures={({ id }) => ({
          points: figure(scores.get(id) ?? projections.get(id)?.expectedPoints),
        })}
      />
      <Text kind="note" center>
        Your team after any moves above, with each score or projection.
      </Text>
    </>
  );
}

export function GameDayScreen(): ReactElement {
  const { lastStarted } = useSeason();
  const team = useLineups().fielded.find(({ round }) => round.id === lastStarted?.id);
  const projections = useProjections(lastStarted?.number);
  if (!team) return <Missing what="round" />;
  return (
    <Screen title="Game-day moves" subtitle={`Round ${team.round.number}`}>
      <PremiumBlock
        of={projections}
        title="Between game days"
        pitch="Type in the first day’s scores and get the best legal swaps and captain, even offline."
        rows={5}
      >
        {(data) => <BetweenDays key={team.round.id} team={team} projections={data} />}
      </PremiumBlock>
    </Screen>
  );
}
