import type { LogRow } from '@fba/core/api/league';
import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { ScoreChart } from '../../ui/charts/score-chart';
import { figure } from '../../ui/format';
import { Card } from '../../ui/layout';
import { perGame, statOf } from './stats';

const ROUND_COUNT = 10;

/** Fantasy points in the latest processed rounds, missed games included. */
export function FormCard({ log }: { log: LogRow[] }): ReactElement | null {
  const { league } = useSeason();
  const average = perGame(log, 'FP');
  const rounds = league.rounds
    .filter(({ state }) => state === 'processed')
    .slice(-ROUND_COUNT)
    .map(({ number }) => {
      const row = log.find(([round]) => round === number);
      return { round: number, score: row ? statOf(row, 'FP') : null };
    });
  if (average === null || rounds.length === 0) return null;
  return (
    <Card title="Points by round" aside={`season avg ${figure(average)}`}>
      <ScoreChart rounds={rounds} average={average} />
    </Card>
  );
}
