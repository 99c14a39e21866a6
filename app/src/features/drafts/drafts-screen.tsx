import type { Round } from '@fba/core/api/league';
import { readOnlyNotice } from '@fba/core/rules/edits';
import { DRAFT_LIMITS, TIER_NAMES } from '@fba/core/rules/plans';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useLineups } from '../../data/lineups';
import { useTier } from '../../data/runtime-context';
import { useSeason } from '../../data/season';
import { showTab, useNavigator } from '../../navigation/routes';
import { Countdown, RoundStepper } from '../../parts/rounds';
import { useSaving } from '../../parts/saving';
import { Screen, usePullToRefresh } from '../../parts/screen';
import { Chip } from '../../ui/choices';
import { Columns, Layers, Lock } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Empty, Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { TARGET } from '../../ui/theme';
import { orderBetween } from './draft-actions';
import { DraftCard } from './draft-card';

/** In a browser the list's own scroll gesture would capture a drag and never let go. */
const SCROLL_GESTURE = Platform.OS === 'web' ? { enabled: false } : { activationDistance: 16 };

function RoundDrafts({ round }: { round: Round }): ReactElement {
  const navigator = useNavigator();
  const { submit } = useSaving();
  const tier = useTier();
  const refreshControl = usePullToRefresh();
  const drafts = useLineups().drafts(round);
  const readOnly = useSeason().hasStarted(round);
  const limit = DRAFT_LIMITS[tier];
  return (
    <>
      <Row spread style={{ minHeight: TARGET }}>
        <Text kind="heading">{`${drafts.length} of ${limit} drafts`}</Text>
        {drafts.length > 1 && (
          <Chip
            icon={tier === 'free' ? Lock : Columns}
            label="Compare"
            onPress={() => navigator.navigate('CompareDrafts', { roundId: round.id })}
          />
        )}
      </Row>
      {readOnly && (
        <Notice tone="caution" icon={Lock}>
          {readOnlyNotice(round)}
        </Notice>
      )}
      {!readOnly && drafts.length > limit && (
        <Notice action={{ label: 'Upgrade', onPress: () => navigator.navigate('Paywall') }}>
          {`${TIER_NAMES[tier]} keeps ${limit} drafts a round. These all stay, but no new one can be added.`}
        </Notice>
      )}
      {drafts.length === 0 ? (
        <Empty
          icon={Layers}
          title="No drafts yet"
          message="Save a few ideas from the Creator, compare them, and lock the one to play."
          action={{ label: 'Open the Creator', onPress: () => showTab(navigator, 'Creator') }}
        />
      ) : (
        <DraggableFlatList
          {...SCROLL_GESTURE}
          data={drafts}
          // On Android, pull to refresh would intercept a downward drag.
          refreshControl={Platform.OS === 'android' ? undefined : refreshControl}
          keyExtractor={({ id }) => id}
          containerStyle={{ flex: 1 }}
          renderItem={({ item, drag, isActive }) => (
            <DraftCard
              round={round}
              draft={item}
              isDragging={isActive}
              onDrag={readOnly || drafts.length < 2 ? undefined : drag}
            />
          )}
          onDragEnd={({ data, from, to }) => {
            const moved = data[to];
            if (moved && from !== to)
              void submit({
                save: { ...moved, sortOrder: orderBetween(data[to - 1], data[to + 1]) },
              });
          }}
        />
      )}
    </>
  );
}

export function DraftsScreen(): ReactElement {
  const { league, open } = useSeason();
  const lineups = useLineups();
  const [chosen, setChosen] = useState<string>();
  const rounds = league.rounds.filter(
    (round) => round === open || lineups.drafts(round).length > 0,
  );
  const round = rounds.find(({ id }) => id === chosen) ?? rounds.at(-1);
  const choose = (to: Round): void => setChosen(to === open ? undefined : to.id);
  return (
    <Screen
      tab
      fixed
      title="Drafts"
      aside={
        round &&
        (rounds.length > 1 ? (
          <RoundStepper rounds={rounds} round={round} onChange={choose} />
        ) : (
          <Countdown round={round} />
        ))
      }
    >
      {round ? (
        <RoundDrafts round={round} />
      ) : (
        <Empty
          icon={Layers}
          title="No round is open"
          message="Drafts are kept for the round that comes next."
        />
      )}
    </Screen>
  );
}
