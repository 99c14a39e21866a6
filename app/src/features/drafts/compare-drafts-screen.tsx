import type { Round } from '@fba/core/api/league';
import type { SavedLineup } from '@fba/core/api/lineups';
import { planGameDays } from '@fba/core/game-day/plan';
import { creditsLeft, type Standing } from '@fba/core/rules/lineup';
import { toCredits } from '@fba/core/rules/money';
import {
  expectedPoints,
  projectedBudget,
  reliability,
  type Projections,
} from '@fba/core/rules/outlook';
import { membersOf } from '@fba/core/rules/squad';
import { tradesUsed } from '@fba/core/rules/trades';
import { useState, type ReactElement } from 'react';
import { useProjections } from '../../data/forecasts';
import { useLineups } from '../../data/lineups';
import { useSeason, type Season } from '../../data/season';
import type { ScreenProps } from '../../navigation/routes';
import { Missing } from '../../parts/missing';
import { PremiumBlock } from '../../parts/premium';
import { Screen } from '../../parts/screen';
import { shortNameOf } from '../../parts/words';
import { Chip } from '../../ui/choices';
import { figure } from '../../ui/format';
import { Card, Row } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { figureRow, Table, type TableRow } from '../../ui/table';
import { Text } from '../../ui/text';

const MOST = 3;

function rowsFor(standing: Standing, projections: Projections, drafts: SavedLineup[]): TableRow[] {
  const { rules, market, previous } = standing;
  const credits = (tenths: number): string => figure(toCredits(tenths));
  const worth = (draft: SavedLineup): number => projectedBudget(market, projections, draft);
  const left = (draft: SavedLineup): number => creditsLeft(standing, draft);
  return [
    figureRow(
      'Expected points',
      drafts.map((draft) => expectedPoints(rules, projections, draft)),
      figure,
      'higher',
    ),
    figureRow(
      'With game-day moves',
      drafts.map(
        (draft) =>
          expectedPoints(rules, projections, draft) +
          planGameDays(rules, market, projections, draft).gain,
      ),
      figure,
      'higher',
    ),
    figureRow(
      'Reliability',
      drafts.map((draft) => reliability(projections, draft)),
      String,
      'higher',
    ),
    figureRow('Projected budget', drafts.map(worth), credits),
    figureRow('Credits left', drafts.map(left), credits),
    figureRow(
      'Total next round',
      drafts.map((draft) => worth(draft) + left(draft)),
      credits,
      'higher',
    ),
    figureRow(
      'Trades',
      drafts.map((draft) => tradesUsed(previous, draft)),
      String,
    ),
  ];
}

function whatSetsApart(season: Season, draft: SavedLineup, drafts: SavedLineup[]): string {
  const own = membersOf(draft).filter(
    (id) => !drafts.every((other) => membersOf(other).includes(id)),
  );
  const ownBenchIds = draft.benchIds.filter((id) =>
    drafts.some((other) => other.playerIds.includes(id) && !other.benchIds.includes(id)),
  );
  return [
    ...own.map((id) => shortNameOf(season, id)),
    ...ownBenchIds.map((id) => `${shortNameOf(season, id)} on the bench`),
    `captain ${shortNameOf(season, draft.captainId)}`,
  ].join(', ');
}

function Comparison({
  round,
  projections,
}: {
  round: Round;
  projections: Projections;
}): ReactElement {
  const season = useSeason();
  const lineups = useLineups();
  const all = lineups.drafts(round);
  const [ids, setIds] = useState(all.slice(0, MOST).map(({ id }) => id));
  const drafts = all.filter(({ id }) => ids.includes(id));
  const toggle = (id: string): void =>
    setIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id].slice(-MOST));
  return (
    <>
      <Row wrap style={{ rowGap: 0 }}>
        {all.map(({ id, name }) => (
          <Chip key={id} label={name} on={ids.includes(id)} onPress={() => toggle(id)} />
        ))}
      </Row>
      {drafts.length < 2 ? (
        <Notice>Pick two or three drafts.</Notice>
      ) : (
        <>
          <Table
            label="Drafts side by side"
            heads={drafts.map(({ name }) => name)}
            rows={rowsFor(lineups.standing(round), projections, drafts)}
          />
          <Card title="Where they differ">
            {drafts.map((draft) => (
              <Text key={draft.id} tone="quiet">
                <Text kind="strong">{draft.name}:</Text> {whatSetsApart(season, draft, drafts)}
              </Text>
            ))}
          </Card>
          <Text kind="note">
            Reliability is 100 less the team’s mean risk. The projected budget is the sum of its
            expected prices after the round. Game-day moves are the best swaps and changes of
            captain between a round’s days.
          </Text>
        </>
      )}
    </>
  );
}

export function CompareDraftsScreen({ route }: ScreenProps<'CompareDrafts'>): ReactElement {
  const round = useSeason().almanac.round(route.params.roundId);
  const projections = useProjections(round?.number);
  if (!round) return <Missing what="round" />;
  return (
    <Screen title="Compare drafts" subtitle={`Round ${round.number}`}>
      <PremiumBlock
        of={projections}
        title="Draft comparison"
        pitch="Expected points, reliability and projected budget, side by side."
        rows={6}
      >
        {(data) => <Comparison round={round} projections={data} />}
      </PremiumBlock>
    </Screen>
  );
}
