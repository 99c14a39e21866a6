import type { Selection } from '@fba/core/api/lineups';
import type { Objective, OptimizerRequest } from '@fba/core/api/optimizer';
import { selectionOn } from '@fba/core/rules/board';
import { readOnlyNotice } from '@fba/core/rules/edits';
import { optimizerLimits } from '@fba/core/rules/plans';
import { tradesAllowed } from '@fba/core/rules/trades';
import { useMemo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useProjections } from '../../data/forecasts';
import { useOnline, useRuntime, useTier } from '../../data/runtime-context';
import { useSeason } from '../../data/season';
import { useNavigator } from '../../navigation/routes';
import { GameDayPlan } from '../../parts/game-day-plan';
import { Missing } from '../../parts/missing';
import { useOpenInCreator, usePlan, type Plan } from '../../parts/plan';
import { Locked, TierPill } from '../../parts/premium';
import { useSaving } from '../../parts/saving';
import { Screen } from '../../parts/screen';
import { Button } from '../../ui/button';
import { Segmented } from '../../ui/choices';
import { Deferred } from '../../ui/deferred';
import { Lock, Sparkles } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Notice, Skeleton } from '../../ui/states';
import { Controls } from './controls';
import { getCourtPoints } from './court-points';
import { Alternatives, TradeLadder } from './extras';
import { Failure, NeedsConnection } from './failure';
import { ResultSummary } from './result-summary';
import { useOptimizerRun } from './runs';
import { TradeList } from './trade-list';

const OBJECTIVES: Record<Objective, string> = {
  points: 'Points',
  consistency: 'Consistency',
  turnBalance: 'Turn balance',
  budgetGain: 'Budget gain',
};

function Optimizer({ plan }: { plan: Plan }): ReactElement {
  const { count } = useRuntime();
  const navigator = useNavigator();
  const tier = useTier();
  const { addDraft } = useSaving();
  const openInCreator = useOpenInCreator();
  const { round, standing } = plan;
  const { market } = standing;
  const projections = useProjections(round.number).data;
  const limits = optimizerLimits(tier, tradesAllowed(standing.rules, round.number));

  // The base is the court as it stood on opening: applying a result must not start another run.
  const [base] = useState(() => selectionOn(plan.board));
  const [request, setRequest] = useState<OptimizerRequest>({
    objective: 'points',
    forceIn: [],
    forceOut: [],
    base: { playerIds: base.playerIds, coachId: base.coachId },
  });
  const [chosen, setChosen] = useState(0);
  const updateRequest = (changes: Partial<OptimizerRequest>): void => {
    setRequest((previous) => ({ ...previous, ...changes }));
    setChosen(0);
  };

  const setMaxChanges = useLatestCallback((maxChanges: number) => updateRequest({ maxChanges }));

  const { run, extras } = useOptimizerRun(request);
  const stale = run.isPlaceholderData;
  const bestResult = run.error ? undefined : run.data;
  const alternatives = extras.isPlaceholderData ? undefined : extras.data?.alternatives;
  const results = useMemo(
    () => (bestResult ? [bestResult, ...(alternatives ?? [])] : []),
    [bestResult, alternatives],
  );
  const result = results[chosen] ?? results[0];
  const courtPoints = projections && getCourtPoints(standing, projections, base);
  const baselinePoints = courtPoints ?? result?.baseExpectedPoints ?? 0;
  const applySelection = (selection: Selection): void => {
    count('optimizer-applied');
    openInCreator(round, selection, plan.draft?.id);
  };

  return (
    <Screen
      title="Optimizer"
      subtitle={`Round ${round.number}`}
      aside={<TierPill tier={tier} />}
      footer={
        result && (
          <Row>
            <Button
              grow
              label="Save as draft"
              disabled={stale}
              onPress={() =>
                addDraft(round, result.resultLineup, { namePrefix: OBJECTIVES[request.objective] })
              }
            />
            <Button
              grow
              kind="primary"
              label="Apply to Creator"
              disabled={stale}
              onPress={() => applySelection(result.resultLineup)}
            />
          </Row>
        )
      }
    >
      <Segmented
        label="Objective"
        options={OBJECTIVES}
        value={request.objective}
        onChange={(objective) => updateRequest({ objective })}
      />
      <Controls
        market={market}
        base={base}
        limits={limits}
        request={request}
        onChange={updateRequest}
      />
      {run.error && <Failure error={run.error} retry={run.refetch} />}
      {run.isPending && <Skeleton rows={4} />}
      {result && (
        <Column gap="sm" aria-busy={stale} style={stale && { opacity: 0.5 }}>
          <ResultSummary
            result={result}
            baselinePoints={baselinePoints}
            objective={request.objective}
            isAlternative={result !== bestResult}
            round={round}
            market={market}
            projections={projections}
          />
          <TradeList result={result} baselinePoints={baselinePoints} market={market} />
          <Deferred>
            <TradeLadder
              results={extras.data?.byTrades ?? []}
              baselinePoints={baselinePoints}
              tradeCount={result.trades.length}
              onChoose={setMaxChanges}
            />
            {projections && (
              <GameDayPlan
                market={market}
                projections={projections}
                selection={result.resultLineup}
                onArrange={applySelection}
              />
            )}
            {projections && results.length > 1 && (
              <Alternatives
                market={market}
                projections={projections}
                results={results}
                chosen={chosen}
                onChoose={setChosen}
              />
            )}
          </Deferred>
        </Column>
      )}
      {tier === 'pro' && (
        <Notice
          icon={Sparkles}
          action={{
            label: 'See Ultra',
            onPress: () => navigator.navigate('Paywall', { needs: 'ultra' }),
          }}
        >
          Pro makes half the round’s trades in a run and keeps the coach. Ultra makes them all.
        </Notice>
      )}
    </Screen>
  );
}

export function OptimizerScreen(): ReactElement {
  const plan = usePlan();
  const online = useOnline();
  const free = useTier() === 'free';
  const [objective, setObjective] = useState<Objective>('points');
  // `plan` moves on to the next round at the deadline, but a result belongs to this one.
  const [round] = useState(plan?.round);
  const { hasStarted } = useSeason();
  if (round && hasStarted(round)) {
    return (
      <Screen title="Optimizer">
        <Notice tone="caution" icon={Lock}>
          {readOnlyNotice(round)}
        </Notice>
      </Screen>
    );
  }
  if (!free) return plan ? <Optimizer plan={plan} /> : <Missing what="round" />;
  return (
    <Screen title="Optimizer">
      {!online && <NeedsConnection />}
      <Segmented label="Objective" options={OBJECTIVES} value={objective} onChange={setObjective} />
      <Locked
        needs="pro"
        rows={8}
        title="The best trades, in an instant"
        pitch="It finds the strongest lineup that your budget allows, gives a reason for each trade, and says whom to captain."
      />
    </Screen>
  );
}
