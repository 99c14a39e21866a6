import type { SavedLineup } from '@fba/core/api/lineups';
import type { Edit } from '@fba/core/rules/edits';
import { membersOf } from '@fba/core/rules/squad';
import type { ReactElement } from 'react';
import { useLineups, useOutbox } from '../../data/lineups';
import type { RefusedEdit } from '../../data/outbox';
import { useSession } from '../../data/runtime-context';
import { useSeason } from '../../data/season';
import { showTab, useNavigator } from '../../navigation/routes';
import { askForCredits, ENTER_CREDITS } from '../../parts/credits-sheet';
import { useOpenInCreator } from '../../parts/plan';
import { useSaving } from '../../parts/saving';
import { Screen } from '../../parts/screen';
import { shortNameOf } from '../../parts/words';
import { Button, type Action } from '../../ui/button';
import { CircleCheck } from '../../ui/icons';
import { Card, Row } from '../../ui/layout';
import { confirm } from '../../ui/sheet';
import { Empty, Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { tellFailure } from '../../ui/toasts';

/** The ways to keep a refused lineup, the likeliest first. */
function useRescues(): (lineup: SavedLineup, refused: RefusedEdit) => Action[] {
  const { almanac, open, hasStarted } = useSeason();
  const navigator = useNavigator();
  const { submit, addDraft, record } = useSaving();
  const openInCreator = useOpenInCreator();
  return (lineup, { key: settles, refusal: { code } }) => {
    const round = almanac.round(lineup.roundId);
    const { name, bank } = lineup;
    const draft = lineup.kind === 'draft';
    const late = round && draft && hasStarted(round);
    return [
      round &&
        (!draft || (late && lineup.state === 'locked')) && {
          label: 'Record as fielded',
          onPress: () => record(round, lineup, { bank, settles }),
        },
      round &&
        !draft &&
        code === 'over-budget' && {
          label: ENTER_CREDITS,
          onPress: () =>
            askForCredits(round.number, (bank) => record(round, lineup, { bank, settles })),
        },
      open &&
        late && {
          label: `Copy to round ${open.number}`,
          onPress: () => addDraft(open, lineup, { name, settles }),
        },
      !late &&
        code === 'draft-limit' && {
          label: 'Free a slot',
          onPress: () => showTab(navigator, 'Drafts'),
        },
      round &&
        draft &&
        !late &&
        code === 'overtaken' && {
          label: 'Keep as a copy',
          onPress: () => addDraft(round, lineup, { name: `${name} copy`, settles }),
        },
      round &&
        draft &&
        !late && {
          label: code === 'overtaken' ? 'Use my version' : 'Try again',
          onPress: () => submit({ save: lineup }, settles),
        },
      open && draft && { label: 'Open in Creator', onPress: () => openInCreator(open, lineup) },
    ].filter((action) => !!action);
  };
}

/** `lineup` is undefined for a deletion whose lineup has since been removed on another device. */
function formatEditTitle(edit: Edit, lineup: SavedLineup | undefined): string {
  if (!lineup) return 'Deleting a lineup';
  const name = lineup.kind === 'draft' ? `“${lineup.name}”` : 'your fielded team';
  if (edit.type === 'delete') return `Deleting ${name}`;
  return `${lineup.state === 'locked' ? 'Locking' : 'Saving'} ${name}`;
}

function RefusedCard({ refused }: { refused: RefusedEdit }): ReactElement {
  const season = useSeason();
  const { all } = useLineups();
  const outbox = useSession((session) => session.outbox);
  const rescues = useRescues();
  const { key, edit, refusal } = refused;
  const lineup = edit.type === 'save' ? edit.lineup : all.find(({ id }) => id === edit.id);
  const round = season.almanac.round(lineup?.roundId ?? '');
  const discard = (): void =>
    confirm('Discard this change?', 'It is kept nowhere else.', {
      label: 'Discard it',
      danger: true,
      onPress: () => outbox?.dismiss(key).catch(tellFailure),
    });
  return (
    <Card title={formatEditTitle(edit, lineup)} aside={round && `Round ${round.number}`}>
      <Notice tone="bad">{refusal.message}</Notice>
      {lineup && (
        <Text kind="note">
          {membersOf(lineup)
            .map((id) => shortNameOf(season, id) + (id === lineup.captainId ? ' (captain)' : ''))
            .join(', ')}
        </Text>
      )}
      <Row wrap>
        {edit.type === 'save' &&
          rescues(edit.lineup, refused).map((action, index) => (
            <Button
              key={action.label}
              grow
              kind={index === 0 ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
        <Button grow label="Discard" onPress={discard} />
      </Row>
    </Card>
  );
}

export function UnsentScreen(): ReactElement {
  const refused = useOutbox((outbox) => outbox.refused);
  return (
    <Screen title="Unsaved changes" subtitle="They stay here until you settle them">
      {refused.map((one) => (
        <RefusedCard key={one.key} refused={one} />
      ))}
      {refused.length === 0 && (
        <Empty icon={CircleCheck} title="All settled" message="No change needs your attention." />
      )}
    </Screen>
  );
}
