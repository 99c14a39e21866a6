import type { Selection } from '@fba/core/api/lineups';
import { expectedPoints, type Projections } from '@fba/core/rules/outlook';
import type { ReactElement } from 'react';
import type { Premium } from '../data/forecasts';
import { useSeason } from '../data/season';
import { useNavigator } from '../navigation/routes';
import { Stat } from '../ui/figures';
import { figure } from '../ui/format';
import { TierPill } from './premium';

interface Props {
  projections: Premium<Projections>;
  selection: Selection;
  /** The expected points to show the difference from. */
  against?: number;
}

/** A lineup's expected points; on Free, a lock that leads to the plans. */
export function ExpectedStat({ projections, selection, against }: Props): ReactElement {
  const { rules } = useSeason();
  const navigator = useNavigator();
  if (projections.status === 'locked') {
    return (
      <Stat
        label="Expected"
        value={<TierPill tier="pro" locked />}
        onPress={() => navigator.navigate('Paywall')}
      />
    );
  }
  const points = projections.data && expectedPoints(rules, projections.data, selection);
  return (
    <Stat
      label="Expected"
      value={figure(points)}
      change={points === undefined ? 0 : points - (against ?? points)}
    />
  );
}
