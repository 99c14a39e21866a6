import { selectionOn } from '@fba/core/rules/board';
import { creditsLeft } from '@fba/core/rules/lineup';
import { expectedPoints, type Projections } from '@fba/core/rules/outlook';
import { tradesAllowed, tradesUsed } from '@fba/core/rules/trades';
import { memo, type ReactElement } from 'react';
import type { Premium } from '../../data/forecasts';
import { CreditsLeftStat } from '../../parts/credits-left-stat';
import { ExpectedStat } from '../../parts/expected-stat';
import type { Work } from '../../parts/plan';
import { Meter } from '../../ui/charts/bars';
import { Stat } from '../../ui/figures';
import { Card, Row } from '../../ui/layout';

const TradeMeter = memo(function TradeMeter({
  used,
  allowed,
}: {
  used: number;
  allowed: number;
}): ReactElement {
  return (
    <Row gap="xs">
      {Array.from({ length: allowed }, (_, index) => (
        <Meter key={index} value={index < used ? 1 : 0} tone={used > allowed ? 'bad' : 'accent'} />
      ))}
    </Row>
  );
});

export function BudgetBar({
  work: { standing, board },
  projections,
}: {
  work: Work;
  projections: Premium<Projections>;
}): ReactElement {
  const { rules, previous, round } = standing;
  const selection = selectionOn(board);
  const used = tradesUsed(previous, selection);
  const allowed = tradesAllowed(rules, round);
  const limited = previous !== null && !rules.unlimitedTradeRounds.includes(round);
  const kept =
    projections.data && previous ? expectedPoints(rules, projections.data, previous) : undefined;
  return (
    <Card>
      <Row spread wrap>
        <CreditsLeftStat tenths={creditsLeft(standing, selection)} />
        <Stat
          label="Trades"
          value={limited ? `${used} of ${allowed}` : previous ? `${used} of ∞` : 'No limit'}
          tone={used > allowed ? 'bad' : 'text'}
        />
        <ExpectedStat projections={projections} selection={selection} against={kept} />
      </Row>
      {limited && <TradeMeter used={used} allowed={allowed} />}
    </Card>
  );
}
