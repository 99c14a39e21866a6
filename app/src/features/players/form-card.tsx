import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { ScoreChart } from '../../ui/charts/score-chart';
import { figure } from '../../ui/format';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';
import { perGame } from './stats';

const ROUND_COUNT = 10;

/** The points that a member was credited with in his latest rounds, missed games included. */
export function FormCard({ memberId }: { memberId: string }): ReactElement | null {
  const { league, almanac } = useSeason();
  const log = almanac.history(memberId)?.log ?? [];
  const playedRounds = log.map(([round]) => round);
  const average = perGame(log, 'FP');
  const rounds = league.rounds
    .filter(({ number, state }) => state === 'processed' && number >= Math.min(...playedRounds))
    .slice(-ROUND_COUNT)
    .map(({ number: round }) => {
      const { points = null, moved = false } = almanac.score(memberId, round) ?? {};
      return { round, moved, score: moved || playedRounds.includes(round) ? points : null };
    });
  if (average === null || rounds.length === 0) return null;
  return (
    <Card title="Points by round" aside={`season avg ${figure(average)}`}>
      <ScoreChart rounds={rounds} average={average} />
      {rounds
        .filter(({ moved }) => moved)
        .map(({ round }) => (
          <Text
            key={round}
            kind="note"
          >{`Round ${round} counted his average: the game was moved.`}</Text>
        ))}
    </Card>
  );
}
