import { selectionOn } from '@fba/core/rules/board';
import { readOnlyNotice } from '@fba/core/rules/edits';
import { brokenTradeLimit } from '@fba/core/rules/lineup';
import type { ReactElement } from 'react';
import { useProjections } from '../../data/forecasts';
import { useSeason } from '../../data/season';
import { useNavigator } from '../../navigation/routes';
import { Concerns } from '../../parts/concerns';
import { Court } from '../../parts/court/court';
import { planningFigures } from '../../parts/court/planning-figures';
import { useOpenInCreator, usePlan, type Plan } from '../../parts/plan';
import { Countdown } from '../../parts/rounds';
import { useSaving } from '../../parts/saving';
import { Screen } from '../../parts/screen';
import { Button, IconButton, MenuItem } from '../../ui/button';
import { CalendarClock, Lock, Pencil, Plus, RotateCcw } from '../../ui/icons';
import { Card, Row, useTextWidth } from '../../ui/layout';
import { openMenu } from '../../ui/sheet';
import { Empty, Notice } from '../../ui/states';
import { space } from '../../ui/theme';
import { tell, tellFailure } from '../../ui/toasts';
import { BudgetBar } from './budget-bar';
import { Editor, emptyPlaces, problemsWith } from './editor';
import { Problems } from './problems';

function Actions({ plan, locked }: { plan: Plan; locked: boolean }): ReactElement {
  const navigator = useNavigator();
  const { addDraft, submit } = useSaving();
  const isNarrow = useTextWidth() < 340;
  const { round, draft, standing } = plan;
  const selection = selectionOn(plan.board);
  const problems = problemsWith(plan, false);
  const trades = brokenTradeLimit(standing, selection);

  const save = (): void => {
    if (problems[0]) return tellFailure(problems[0]);
    const saveNew = (): void => void addDraft(round, selection);
    if (!draft) return saveNew();
    const mustUnlock = draft.state === 'locked' && trades !== undefined;
    const update = async (): Promise<void> => {
      const state = mustUnlock ? 'saved' : draft.state;
      if (await submit({ save: { ...draft, ...selection, state } }))
        tell(`Updated “${draft.name}”`);
    };
    openMenu('Save as draft', [
      {
        label: `${mustUnlock ? 'Unlock and update' : 'Update'} “${draft.name}”`,
        note: mustUnlock ? 'It would have too many trades to stay locked' : undefined,
        icon: Pencil,
        onPress: update,
      },
      { label: 'Save as a new draft', icon: Plus, onPress: saveNew },
    ]);
  };

  return (
    <>
      <Problems problems={problems} />
      {trades && <Notice tone="caution">{trades.message}</Notice>}
      <Row>
        {isNarrow ? (
          <IconButton label="Reset" icon={RotateCcw} tone="text" onPress={plan.reset} />
        ) : (
          <Button label="Reset" onPress={plan.reset} />
        )}
        <Button grow label="Save as draft" onPress={save} />
        <Button
          grow
          kind="primary"
          label="Run Optimizer"
          icon={locked ? Lock : undefined}
          spoken={locked ? 'Run Optimizer, locked' : undefined}
          onPress={() => navigator.navigate('Optimizer')}
        />
      </Row>
    </>
  );
}

function ReadOnlyActions({ plan }: { plan: Plan }): ReactElement {
  const { open } = useSeason();
  const openInCreator = useOpenInCreator();
  return (
    <>
      <Notice tone="caution" icon={Lock}>
        {readOnlyNotice(plan.round)}
      </Notice>
      {open && (
        <Row>
          <Button
            grow
            label={`Copy to round ${open.number}`}
            onPress={() => openInCreator(open, selectionOn(plan.board))}
          />
          <Button grow kind="primary" label={`Plan round ${open.number}`} onPress={plan.reset} />
        </Row>
      )}
    </>
  );
}

export function CreatorScreen(): ReactElement {
  const season = useSeason();
  const navigator = useNavigator();
  const plan = usePlan();
  const projections = useProjections(plan?.round.number);
  if (!plan) {
    return (
      <Screen tab title="Creator">
        <Empty
          icon={CalendarClock}
          title="No round is open"
          message={
            season.league.sample
              ? 'You can plan as soon as the real season has loaded.'
              : 'The last deadline has passed. You can plan again when new fixtures are in.'
          }
        />
      </Screen>
    );
  }

  const { round, board, standing } = plan;
  const readOnly = season.hasStarted(round);
  return (
    <Screen
      tab
      title="Creator"
      subtitle={plan.draft?.name}
      aside={<Countdown round={round} />}
      footer={
        readOnly ? (
          <ReadOnlyActions plan={plan} />
        ) : (
          <Actions plan={plan} locked={projections.status === 'locked'} />
        )
      }
    >
      <BudgetBar work={plan} projections={projections} />
      {readOnly ? (
        <Court board={board} round={round} figures={planningFigures(standing, projections.data)} />
      ) : (
        <Editor work={plan} projections={projections.data} />
      )}
      <Concerns round={round} team={selectionOn(board)} />
      {!readOnly && round.gameDays.length > 1 && emptyPlaces(board) === 0 && (
        <Card style={{ paddingVertical: space.xs }}>
          <MenuItem
            icon={projections.status === 'locked' ? Lock : CalendarClock}
            label="Game-day plan"
            note={`Make the most of ${round.gameDays.length} game days`}
            onPress={() => navigator.navigate('GameDayPlan')}
          />
        </Card>
      )}
      {projections.status === 'pending' && (
        <Notice icon={CalendarClock}>{`${projections.message}.`}</Notice>
      )}
    </Screen>
  );
}
