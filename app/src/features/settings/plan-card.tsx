import { PRODUCTS, type SubscriptionStatus } from '@fba/core/api/subscriptions';
import { DRAFT_LIMITS, TIER_NAMES } from '@fba/core/rules/plans';
import type { ReactElement } from 'react';
import { useRuntime, useSession, useTier } from '../../data/runtime-context';
import { useSubscription } from '../../data/subscription';
import { useNavigator } from '../../navigation/routes';
import { TierPill } from '../../parts/premium';
import { Button } from '../../ui/button';
import { day } from '../../ui/format';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { tellFailure } from '../../ui/toasts';

function describe({
  store,
  state,
  endsAt,
  renewsAs,
}: NonNullable<SubscriptionStatus['plan']>): string {
  if (store === 'complimentary') return `Complimentary until ${day(endsAt)}.`;
  if (state === 'grace')
    return `The store could not take the last payment. Update it there by ${day(endsAt)} to keep your plan.`;
  const trial = state === 'trial' ? 'Free trial. ' : '';
  if (!renewsAs) return `${trial}Ends on ${day(endsAt)}, and will not renew.`;
  const { tier, period } = PRODUCTS[renewsAs];
  return `${trial}Renews as ${TIER_NAMES[tier]} ${period} on ${day(endsAt)}.`;
}

export function PlanCard(): ReactElement {
  const { purchases } = useRuntime().services;
  const navigator = useNavigator();
  const tier = useTier();
  const until = useSession(({ user }) => user?.tierExpiresAt);
  const status = useSubscription().data;
  const billedBy = status?.billedBy;
  const paid = status?.plan ? describe(status.plan) : until && `Active until ${day(until)}.`;
  return (
    <Card title="Plan" aside={<TierPill tier={tier} />}>
      <Text kind="note">
        {tier === 'free'
          ? `Every player and team page, and ${DRAFT_LIMITS.free} drafts a round.`
          : paid}
      </Text>
      <Row wrap>
        <Button
          grow
          kind={tier === 'free' ? 'primary' : 'secondary'}
          label="See plans"
          onPress={() => navigator.navigate('Paywall')}
        />
        {billedBy && (
          <Button
            grow
            label="Manage in the store"
            onPress={() => purchases.manage(billedBy).catch(tellFailure)}
          />
        )}
      </Row>
    </Card>
  );
}
