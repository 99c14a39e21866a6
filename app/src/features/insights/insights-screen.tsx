import type { ReactElement } from 'react';
import { useInsights } from '../../data/forecasts';
import { useSeason } from '../../data/season';
import { useNavigator } from '../../navigation/routes';
import { PremiumBlock } from '../../parts/premium';
import { Screen } from '../../parts/screen';
import { freshness } from '../../parts/words';
import { MenuItem } from '../../ui/button';
import { Deferred } from '../../ui/deferred';
import { Pill } from '../../ui/figures';
import { ChartLine } from '../../ui/icons';
import { Card } from '../../ui/layout';
import { CaptainPicks } from './captain-picks';
import { ClubMaps } from './club-maps';
import { Absences, Picks } from './rankings';

export function InsightsScreen(): ReactElement {
  const navigator = useNavigator();
  const season = useSeason();
  return (
    <Screen tab title="Insights" aside={<Pill label={freshness(season)} />}>
      <PremiumBlock
        of={useInsights()}
        title="Round insights"
        pitch="The top projected scorers, undervalued picks, captains, price movers, and the weakest defenses by position."
        rows={8}
      >
        {(insights) => (
          <>
            <Picks insights={insights} />
            <CaptainPicks insights={insights} />
            <Deferred>
              <Absences insights={insights} />
              <ClubMaps insights={insights} />
            </Deferred>
          </>
        )}
      </PremiumBlock>
      <Card>
        <MenuItem
          icon={ChartLine}
          label="How good are our forecasts?"
          note="Every round’s record, free for all."
          onPress={() => navigator.navigate('TrackRecord')}
        />
      </Card>
    </Screen>
  );
}
