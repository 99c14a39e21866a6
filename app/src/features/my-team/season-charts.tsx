import { toCredits } from '@fba/core/rules/money';
import { budgetAfter } from '@fba/core/rules/timeline';
import { meanBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useLineups } from '../../data/lineups';
import { useSeason } from '../../data/season';
import { TrendChart } from '../../ui/charts/trend-chart';
import { figure } from '../../ui/format';
import { Card } from '../../ui/layout';

export function SeasonCharts(): ReactElement | null {
  const { almanac } = useSeason();
  const scored = useLineups().fielded.filter(({ points }) => points !== null);
  if (scored.length === 0) return null;
  const points = scored.map((team) => ({ round: team.round.number, value: team.points ?? 0 }));
  const budgets = scored.map((team) => ({
    round: team.round.number,
    value: toCredits(budgetAfter(almanac, team)),
  }));
  return (
    <>
      <Card title="Points per round" aside={`avg ${figure(meanBy(points, ({ value }) => value))}`}>
        <TrendChart label="Points" points={points} />
      </Card>
      <Card title="Budget" aside="after each round">
        <TrendChart label="Budget" points={budgets} tone="good" />
      </Card>
    </>
  );
}
