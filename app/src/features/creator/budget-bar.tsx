import { selectionOn } from '@fba/core/rules/board';
import { creditsLeft } from '@fba/core/rules/lineup';
import { toCredits } from '@fba/core/rules/money';
import { expectedPoints, type Projections } from '@fba/core/rules/outlook';
import { tradesAllowed, tradesUsed } from '@fba/core/rules/trades';
import type { ReactElement } from 'react';
import type { Premium } from '../../data/forecasts';
import { ExpectedStat } from '../../parts/expected-stat';
import type { Work } from '../../parts/plan';
import { Meter } from '../../ui/charts/bars';
import { Stat } from '../../ui/figures';
import { figure } from '../../ui/format';
import { Card, Row } from '../../ui/layout';

export function BudgetBar({
  work: { standing, board },
  projections,
}: {
  work: Work;
  projections: Premium<Projections>;
}): ReactElement {
  const { rules, previous, round } = standing;
  const selection = selectionOn(board);
  const left = creditsLeft(standing, selection);
  const used = tradesUsed(previous, selection);
  const allowed = tradesAllowed(rules, round);
  const limited = previous !== null && !rules.unlimitedTradeRounds.includes(round);
  const kept =
    projections.data && previous ? expectedPoints(rules, projections.data, previous) : undefined;
  return (
    <Card>
      <Row spread wrap>
        <Stat
          label="Credits left"
          value={figure(toCredits(left))}
          tone={left < 0 ? 'bad' : 'text'}
        />
        <Stat
          label="Trades"
          value={limited ? `${used} of ${allowed}` : previous ? `${used} of ∞` : 'No limit'}
          tone={used > allowed ? 'bad' : 'text'}
        />
        <ExpectedStat projections={projections} selection={selection} against={kept} />
      </Row>
      {limited && (
        <Row gap="xs">
          {Array.from({ length: allowed }, (_, trade) => (
            <Meter
              key={trade}
              value={trade < used ? 1 : 0}
              tone={used > allowed ? 'bad' : 'accent'}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
