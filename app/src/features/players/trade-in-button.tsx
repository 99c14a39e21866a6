import { selectionOn, withMember } from '@fba/core/rules/board';
import { creditsLeft } from '@fba/core/rules/lineup';
import { formatTenths } from '@fba/core/rules/money';
import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { showTab, useNavigator } from '../../navigation/routes';
import { usePlan } from '../../parts/plan';
import { nameOf } from '../../parts/words';
import { Button } from '../../ui/button';
import { ArrowLeftRight } from '../../ui/icons';
import { confirm, openMenu } from '../../ui/sheet';
import { tell } from '../../ui/toasts';

/** Adds a player or coach to the Creator's lineup. Renders nothing if he can't be added. */
export function TradeInButton({ memberId }: { memberId: string }): ReactElement | null {
  const season = useSeason();
  const navigator = useNavigator();
  const plan = usePlan();
  const isRecording = navigator.getState().routes.some(({ name }) => name === 'Record');
  const { open } = season;
  if (!plan || !open || isRecording) return null;
  const { board, standing, setBoard } = plan;
  const listing = standing.market.get(memberId);
  if (!listing?.buyable || board.places.some(({ id }) => id === memberId)) return null;
  if (season.rules.slots[listing.slot] === 0) return null;

  const openSlotMenu = (): void => {
    const items = board.places.flatMap(({ slot, id }, index) => {
      if (slot !== listing.slot) return [];
      const nextBoard = withMember(board, index, memberId);
      const balance = creditsLeft(standing, selectionOn(nextBoard));
      return {
        label: id === null ? 'Empty slot' : nameOf(season, id),
        note: `${formatTenths(Math.abs(balance))} credits ${balance < 0 ? 'short' : 'left'}`,
        onPress: () => {
          setBoard(nextBoard);
          showTab(navigator, 'Creator');
          tell(`${listing.name} is in`, { label: 'Undo', onPress: () => setBoard(board) });
        },
      };
    });
    openMenu(`${listing.name} in place of`, items);
  };
  const offerOpenRound = (): void =>
    confirm(
      `Plan round ${open.number} first`,
      `The Creator still holds your team for round ${plan.round.number}, which has started.`,
      {
        label: 'Open the Creator',
        onPress: () => showTab(navigator, 'Creator'),
      },
    );
  const handlePress = season.hasStarted(plan.round) ? offerOpenRound : openSlotMenu;
  return (
    <Button grow kind="primary" icon={ArrowLeftRight} label="Trade in" onPress={handlePress} />
  );
}
