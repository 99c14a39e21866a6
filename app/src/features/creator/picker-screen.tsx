import type { Market } from '@fba/core/rules/almanac';
import { nextEmptyPlace, selectionOn, withMember } from '@fba/core/rules/board';
import { brokenRules, creditsLeft } from '@fba/core/rules/lineup';
import { formatTenths, toCredits, toTenths } from '@fba/core/rules/money';
import { membersOf, type Slot } from '@fba/core/rules/squad';
import { useState, type ReactElement } from 'react';
import { useProjections } from '../../data/forecasts';
import { useSeason, type Member, type Season } from '../../data/season';
import { goBack, type ScreenProps } from '../../navigation/routes';
import { MemberList } from '../../parts/market/member-list';
import { Missing } from '../../parts/missing';
import { usePlan } from '../../parts/plan';
import { Screen } from '../../parts/screen';
import { dotted, ROLE_NAMES } from '../../parts/words';
import { Chip } from '../../ui/choices';
import { Pill } from '../../ui/figures';
import { figure } from '../../ui/format';
import { tellFailure } from '../../ui/toasts';
import { emptyPlaces } from './editor';
import { PlaceActions } from './place-actions';
import { useRecording } from './recording';

/** Those who could fill a slot, with the price and club that they had in the market's round. */
function listCandidates(season: Season, market: Market, slot: Slot, recording: boolean): Member[] {
  return [...market.values()].flatMap(({ id, teamId, tenths, ...listing }) => {
    const member = season.member(id);
    if (!member || listing.slot !== slot || !(listing.buyable || recording)) return [];
    const candidate = { ...member, teamId, price: toCredits(tenths) };
    // Today's injury list says nothing about the round that is being recorded.
    return recording ? { ...candidate, injuryStatus: 'fit' as const } : candidate;
  });
}

export function PickerScreen({ route, navigation }: ScreenProps<'Picker'>): ReactElement {
  const season = useSeason();
  const plan = usePlan();
  const record = useRecording(route.params.recording);
  const recording = route.params.recording !== undefined;
  const work = recording ? record : plan;
  const projections = useProjections(recording ? undefined : plan?.round.number).data;
  const [index, setIndex] = useState(route.params.index);
  const [search, setSearch] = useState('');
  // A team that was really fielded may be worth more than the budget that the app knows of.
  const [affordableOnly, setAffordableOnly] = useState(!recording);
  const entry = work?.board.places[index];
  if (!work || !entry) return <Missing what="slot" />;

  const { board, standing } = work;
  const others = selectionOn(withMember(board, index, null));
  const funds = record?.bank === undefined ? creditsLeft(standing, others) : Infinity;
  const selectedIds = membersOf(selectionOn(board));
  const candidates = listCandidates(season, standing.market, entry.slot, recording);
  // Someone who is searched for by name shows, with his shortfall, even if he costs too much.
  const priceLimit = affordableOnly && search === '' ? funds : Infinity;
  const members = candidates.filter(
    ({ id, price }) => !selectedIds.includes(id) && toTenths(price ?? 0) <= priceLimit,
  );
  const getNote = recording
    ? (member: Member) =>
        dotted(season.team(member.teamId)?.shortName, `${figure(member.price)} cr`)
    : undefined;
  const currentMember = candidates.find(({ id }) => id === entry.id);

  const getShortfall = (id: string): string | undefined => {
    const shortfall = (standing.market.get(id)?.tenths ?? 0) - funds;
    return shortfall > 0 ? `${formatTenths(shortfall)} credits short` : undefined;
  };

  const pickMember = (id: string): void => {
    const next = withMember(board, index, id);
    const getClubViolations = (team: typeof others): { message: string }[] =>
      brokenRules(standing, team, { recording }).filter(({ code }) => code === 'club');
    const broken = getClubViolations({ ...others, playerIds: [...others.playerIds, id] });
    const refusal = broken.length > getClubViolations(others).length && broken.at(-1);
    if (refusal) return tellFailure(refusal);
    work.setBoard(next);
    const nextIndex = nextEmptyPlace(next, index);
    if (nextIndex === undefined) return goBack(navigation);
    setIndex(nextIndex);
    setSearch('');
  };

  const emptyCount = emptyPlaces(board);
  return (
    <Screen
      fixed
      title={`Pick a ${entry.slot}`}
      subtitle={
        dotted(
          season.rules.bench && entry.role !== 'coach' && ROLE_NAMES[entry.role],
          funds < Infinity && `${figure(toCredits(funds))} credits to spend`,
        ) || undefined
      }
      aside={emptyCount > 1 && <Pill label={`${emptyCount} to go`} />}
    >
      {search === '' && (
        <PlaceActions work={work} index={index} note={currentMember && getNote?.(currentMember)} />
      )}
      <MemberList
        members={members}
        projections={projections}
        offered={recording ? ['maxPrice', 'teamId'] : ['injury', 'maxPrice', 'teamId']}
        search={search}
        onSearch={setSearch}
        autoFocus={recording && emptyCount > 0}
        onPick={pickMember}
        getNote={getNote}
        getWarning={getShortfall}
        chips={
          funds < Infinity && (
            <Chip
              label="Affordable"
              on={affordableOnly}
              onPress={() => setAffordableOnly(!affordableOnly)}
            />
          )
        }
      />
    </Screen>
  );
}
