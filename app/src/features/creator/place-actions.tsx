import { swapsFor, withMember, withSwap } from '@fba/core/rules/board';
import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { goBack, useNavigator } from '../../navigation/routes';
import { MemberLink } from '../../parts/member-row';
import type { Work } from '../../parts/plan';
import { dotted, nameOf, ROLE_NAMES, SLOT_NAMES } from '../../parts/words';
import { Chip } from '../../ui/choices';
import { ArrowUpDown, ChevronRight, Crown, Minus } from '../../ui/icons';
import { Card, Row } from '../../ui/layout';
import { openMenu } from '../../ui/sheet';
import { space, useTheme } from '../../ui/theme';
import { tell } from '../../ui/toasts';
import { makeCaptain } from './editor';

/** What can be done with the one who holds a place, other than replacing him. */
export function PlaceActions({
  work,
  index,
  note,
}: {
  work: Work;
  index: number;
  note?: string;
}): ReactElement | null {
  const season = useSeason();
  const navigator = useNavigator();
  const theme = useTheme();
  const { board, setBoard } = work;
  const place = board.places[index];
  if (!place?.id) return null;
  const name = nameOf(season, place.id);
  const thenBack = (action: () => void) => (): void => {
    action();
    goBack(navigator);
  };

  const sell = (): void => {
    setBoard(withMember(board, index, null));
    tell(`${name} is sold`, { label: 'Undo', onPress: () => setBoard(board) });
  };
  const partners = swapsFor(season.rules, board, index);
  const swaps = board.places.flatMap(({ id, slot, role }, other) =>
    partners.includes(other)
      ? {
          label: id === null ? 'Empty slot' : nameOf(season, id),
          note: dotted(ROLE_NAMES[role], SLOT_NAMES[slot]),
          onPress: thenBack(() => setBoard(withSwap(board, index, other))),
        }
      : [],
  );

  return (
    <Card style={{ gap: 0, paddingVertical: space.xs }}>
      <MemberLink id={place.id} note={note}>
        <ChevronRight size={18} color={theme.quiet} />
      </MemberLink>
      <Row wrap style={{ rowGap: 0 }}>
        {place.role === 'starter' && place.id !== board.captainId && (
          <Chip
            icon={Crown}
            label="Captain"
            spoken="Make captain"
            onPress={thenBack(() => makeCaptain(work, index))}
          />
        )}
        {swaps.length > 0 && (
          <Chip
            icon={ArrowUpDown}
            label="Swap"
            onPress={() => openMenu(`Swap ${name} with`, swaps)}
          />
        )}
        <Chip icon={Minus} label="Sell" onPress={thenBack(sell)} />
      </Row>
    </Card>
  );
}
