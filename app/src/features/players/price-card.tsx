import type { ReactElement } from 'react';
import { useProjections } from '../../data/forecasts';
import { useSeason, type Member } from '../../data/season';
import { TrendChart } from '../../ui/charts/trend-chart';
import { Change } from '../../ui/figures';
import { figure } from '../../ui/format';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function PriceCard({ member }: { member: Member }): ReactElement | null {
  const { almanac, open } = useSeason();
  const projection = useProjections(open?.number).data?.get(member.id);
  const prices = (almanac.history(member.id)?.prices ?? []).flatMap((value, index) =>
    value === null ? [] : { round: index + 1, value },
  );
  if (member.price === null || !prices[0]) return null;
  return (
    <Card aria-label="Price">
      <Row spread wrap gap="xs">
        <Row gap="xs">
          <Text
            kind="heading"
            role="heading"
            aria-level={2}
          >{`Price ${figure(member.price)}`}</Text>
          <Change by={member.priceChange} />
        </Row>
        {projection?.fixture === 'scheduled' && (
          <Text kind="note">{`rises from ${figure(projection.scoreToRise)} points`}</Text>
        )}
      </Row>
      <TrendChart
        label="Price"
        points={prices}
        tone={member.price < prices[0].value ? 'bad' : 'good'}
      />
    </Card>
  );
}
