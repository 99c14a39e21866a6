import type { Insights, Projection } from '@fba/core/api/forecasts';
import { byEntity } from '@fba/core/rules/outlook';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSeason } from '../../data/season';
import { MemberLink } from '../../parts/member-row';
import { shortNameOf } from '../../parts/words';
import { Button } from '../../ui/button';
import { RangeBar } from '../../ui/charts/bars';
import { Segmented } from '../../ui/choices';
import { Change } from '../../ui/figures';
import { figure, signed } from '../../ui/format';
import { Card, Column, useTextWidth } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

const LISTS = { topProjected: 'Top projected', undervalued: 'Undervalued', movers: 'Price movers' };
const AT_FIRST = 5;

function Points({ projection }: { projection: Projection }): ReactElement {
  const roomy = useTextWidth() > 320;
  return (
    <>
      {roomy && (
        <Column style={{ width: 60 }}>
          <RangeBar {...projection} />
        </Column>
      )}
      <Text kind="figure" numeric style={{ minWidth: 44, textAlign: 'right' }}>
        {figure(projection.expectedPoints)}
      </Text>
    </>
  );
}

function PriceMove({ projection }: { projection: Projection }): ReactElement {
  const price = useSeason().member(projection.entityId)?.price ?? projection.priceEstimate;
  return <Change by={projection.priceEstimate - price} />;
}

interface RankingProps {
  title?: string;
  aside?: string;
  ids: string[];
  insights: Insights;
  Figure?: (props: { projection: Projection }) => ReactNode;
}

function Ranking({ title, aside, ids, insights, Figure = Points }: RankingProps): ReactElement {
  const [all, setAll] = useState(false);
  const projections = byEntity(insights.projections);
  const shown = all ? ids : ids.slice(0, AT_FIRST);
  return (
    <Card title={title} aside={aside} style={{ gap: space.xs }}>
      {shown.map((id, index) => {
        const projection = projections.get(id);
        return (
          <MemberLink key={index} id={id} rank={index + 1}>
            {projection && <Figure projection={projection} />}
          </MemberLink>
        );
      })}
      {ids.length === 0 && <Text tone="quiet">Nobody stands out this round.</Text>}
      {shown.length < ids.length && (
        <Button kind="plain" label={`Show all ${ids.length}`} onPress={() => setAll(true)} />
      )}
    </Card>
  );
}

export function Picks({ insights }: { insights: Insights }): ReactElement {
  const [list, setList] = useState<keyof typeof LISTS>('topProjected');
  return (
    <>
      <Segmented label="Picks" options={LISTS} value={list} onChange={setList} />
      {list === 'movers' ? (
        <>
          <Ranking
            title="Likely to rise"
            aside="credits"
            ids={insights.risers}
            insights={insights}
            Figure={PriceMove}
          />
          <Ranking
            title="Likely to fall"
            aside="credits"
            ids={insights.fallers}
            insights={insights}
            Figure={PriceMove}
          />
        </>
      ) : (
        <Ranking ids={insights[list]} insights={insights} />
      )}
    </>
  );
}

export function Absences({ insights: { absences } }: { insights: Insights }): ReactElement | null {
  const season = useSeason();
  if (absences.length === 0) return null;
  return (
    <Card title="Who gains from an absence" aside="points" style={{ gap: space.xs }}>
      {absences.slice(0, AT_FIRST).map(({ playerId, absentIds, extraMinutes, extraPoints }) => (
        <MemberLink
          key={playerId}
          id={playerId}
          note={`${signed(extraMinutes)} minutes without ${absentIds.map((id) => shortNameOf(season, id)).join(', ')}`}
        >
          <Text kind="heading" numeric tone="good">
            {signed(extraPoints)}
          </Text>
        </MemberLink>
      ))}
    </Card>
  );
}
