import { PRODUCTS, type PaidTier, type Product } from '@fba/core/api/subscriptions';
import { TIER_NAMES } from '@fba/core/rules/plans';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useOnline, useRuntime, useSession, useTier } from '../../data/runtime-context';
import { useSubscription } from '../../data/subscription';
import { goBack, type ScreenProps } from '../../navigation/routes';
import { LegalLinks } from '../../parts/legal-links';
import { Screen } from '../../parts/screen';
import type { Offering } from '../../platform/purchases';
import { Button } from '../../ui/button';
import { Segmented } from '../../ui/choices';
import { percent } from '../../ui/format';
import { CircleCheck, WifiOff } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Notice, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { radius, space, themedStyles, useTheme } from '../../ui/theme';
import { tell } from '../../ui/toasts';
import { Touch } from '../../ui/touch';
import { useBuying } from './buying';
import { PAID_TIERS, PlanTable } from './plan-table';

type Period = Product['period'];
const PERIODS: Record<Period, string> = { weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' };
const PER: Record<Period, string> = { weekly: 'a week', monthly: 'a month', yearly: 'a year' };

const useStyles = themedStyles((theme) => ({
  offer: {
    flex: 1,
    justifyContent: 'flex-start',
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: theme.card,
    backgroundColor: theme.card,
  },
  chosen: { borderColor: theme.accent },
}));

function OfferCard({
  offering,
  monthly,
  chosen,
  onPress,
}: {
  offering: Offering;
  monthly: Offering | undefined;
  chosen: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { tier, period } = PRODUCTS[offering.productId];
  const saving = period === 'yearly' && monthly ? 1 - offering.amount / (12 * monthly.amount) : 0;
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.offer, chosen && styles.chosen]}
    >
      <Row spread>
        <Text kind="heading" tone={tier === 'pro' ? 'accent' : 'ultra'}>
          {TIER_NAMES[tier]}
        </Text>
        {chosen && <CircleCheck size={18} color={theme.accent} />}
      </Row>
      <Text kind="title">{offering.price}</Text>
      <Text kind="note">{PER[period]}</Text>
      {saving >= 0.05 && (
        <Text kind="label" tone="good">{`${percent(saving)} less than monthly`}</Text>
      )}
    </Touch>
  );
}

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { services, count } = useRuntime();
  const online = useOnline();
  const held = useTier();
  const signedIn = useSession(({ token }) => token !== null);
  const status = useSubscription().data;
  const offerings = useQuery({
    queryKey: ['offerings'],
    async queryFn() {
      const products = await services.purchases.getOfferings();
      if (products.length === 0) throw new Error('The store has no plans on sale right now.');
      return products;
    },
    enabled: online,
    gcTime: 0,
  });
  const buying = useBuying();
  const [period, setPeriod] = useState<Period>('monthly');
  const [tier, setTier] = useState<PaidTier>(
    route.params?.needs === 'ultra' || held !== 'free' ? 'ultra' : 'pro',
  );
  useEffect(() => count('paywall-seen'), [count]);

  const offeringOf = (tier: PaidTier, period: Period): Offering | undefined =>
    offerings.data?.find(({ productId }) => productId === `${tier}_${period}`);
  const offering = online ? offeringOf(tier, period) : undefined;
  const trialDays =
    offering?.trial && status?.trialEligible !== false ? PRODUCTS[offering.productId].trialDays : 0;
  const current = offering !== undefined && status?.plan?.renewsAs === offering.productId;
  // A pending or undelivered purchase can complete while this screen is still open.
  const isDelivered = status?.plan?.renewsAs === buying.variables;

  const start = (wish: Parameters<typeof buying.mutate>[0]): void => {
    if (!signedIn) return navigation.navigate('Welcome');
    buying.mutate(wish, {
      onSuccess(ending) {
        if (!ending?.done) return;
        tell(ending.message);
        goBack(navigation);
      },
    });
  };

  const action = current
    ? 'Your current plan'
    : !signedIn
      ? 'Sign in to subscribe'
      : trialDays
        ? `Start ${trialDays}-day free trial`
        : `Subscribe to ${TIER_NAMES[tier]}`;
  return (
    <Screen
      title="Get the edge"
      subtitle="No ads, on any plan"
      footer={
        <>
          {buying.error && <Notice tone="bad">{buying.error.message}</Notice>}
          {buying.data &&
            (isDelivered ? (
              <Notice tone="good">Your purchase is confirmed.</Notice>
            ) : (
              <Notice>{buying.data.message}</Notice>
            ))}
          {offering && (
            <>
              <Text
                kind="heading"
                center
              >{`${TIER_NAMES[tier]}: ${offering.price} ${PER[period]}${trialDays ? ', after the trial' : ''}`}</Text>
              <Button
                kind="primary"
                label={action}
                disabled={current}
                busy={buying.isPending}
                onPress={() => start(offering.productId)}
              />
            </>
          )}
        </>
      }
    >
      {!online && (
        <Notice tone="caution" icon={WifiOff}>
          Buying or restoring a plan needs a connection.
        </Notice>
      )}
      {online && <Segmented label="Period" options={PERIODS} value={period} onChange={setPeriod} />}
      {online && offerings.isPending && <Skeleton rows={2} />}
      {online && offerings.error && (
        <Notice tone="bad" action={{ label: 'Retry', onPress: offerings.refetch }}>
          {offerings.error.message}
        </Notice>
      )}
      {online && offerings.data && (
        <Row role="radiogroup" aria-label="Plan" style={{ alignItems: 'stretch' }}>
          {PAID_TIERS.map((one) => {
            const offered = offeringOf(one, period);
            return (
              offered && (
                <OfferCard
                  key={one}
                  offering={offered}
                  monthly={offeringOf(one, 'monthly')}
                  chosen={one === tier}
                  onPress={() => setTier(one)}
                />
              )
            );
          })}
        </Row>
      )}
      <PlanTable />
      <Text kind="note">
        Monthly and yearly plans start with a 7-day free trial for new subscribers. A plan renews by
        itself at the price shown, and your store account is charged, unless you cancel in the store
        at least 24 hours before the period ends.
      </Text>
      <Button
        label="Restore purchases"
        disabled={!online || buying.isPending}
        onPress={() => start('restore')}
      />
      <LegalLinks />
    </Screen>
  );
}
