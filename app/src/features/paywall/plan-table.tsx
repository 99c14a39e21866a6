import { DRAFT_LIMITS, includesTier } from '@fba/core/rules/plans';
import type { PaidTier } from '@fba/core/api/subscriptions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TierPill } from '../../parts/premium';
import { Check, Minus } from '../../ui/icons';
import { Table, type TableRow } from '../../ui/table';
import { useTheme } from '../../ui/theme';

export const PAID_TIERS: PaidTier[] = ['pro', 'ultra'];

function Included({ yes }: { yes: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <View accessible role="img" aria-label={yes ? 'Included' : 'Not included'}>
      {yes ? <Check size={18} color={theme.good} /> : <Minus size={18} color={theme.quiet} />}
    </View>
  );
}

const from = (needed: PaidTier, label: string): TableRow => ({
  label,
  cells: PAID_TIERS.map((tier) => <Included yes={includesTier(tier, needed)} />),
});

export function PlanTable(): ReactElement {
  return (
    <Table
      label="What each plan includes"
      heads={PAID_TIERS.map((tier) => (
        <TierPill tier={tier} />
      ))}
      rows={[
        { label: 'Optimizer', cells: ['Half the\ntrades', 'All trades\nand coach'] },
        { label: 'Drafts a round', cells: PAID_TIERS.map((tier) => String(DRAFT_LIMITS[tier])) },
        from('pro', 'Projections and matchups'),
        from('pro', 'Insights and defenses'),
        from('pro', 'Draft comparison'),
        from('pro', 'Game-day plan'),
        from('ultra', 'Coach analytics'),
      ]}
    />
  );
}
