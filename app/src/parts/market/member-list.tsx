import type { Projections } from '@fba/core/rules/outlook';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTier } from '../../data/runtime-context';
import { useSeason, type Member } from '../../data/season';
import { useNavigator } from '../../navigation/routes';
import { IconButton } from '../../ui/button';
import { FormBars } from '../../ui/charts/bars';
import { Chip } from '../../ui/choices';
import { SearchField } from '../../ui/field';
import { figure } from '../../ui/format';
import { ArrowUpDown, Check, Info, Lock, Search, SlidersHorizontal } from '../../ui/icons';
import { Column, Row, useContentWidth } from '../../ui/layout';
import { openMenu, openSheet } from '../../ui/sheet';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { MemberRow, useOpenMember } from '../member-row';
import { usePullToRefresh } from '../screen';
import { FilterSheet } from './filter-sheet';
import { filterMembers, sortMembers, SORTS, type Filters, type SortName } from './filters';

const useStyles = themedStyles((theme) => ({
  chips: { rowGap: 0, marginVertical: -space.xs },
  row: { gap: 0, minHeight: 60, borderBottomWidth: 1, borderColor: theme.line },
  figure: { alignItems: 'flex-end', minWidth: 40 },
}));

interface Props {
  members: Member[];
  projections: Projections | undefined;
  offered: (keyof Filters)[];
  search: string;
  onSearch: (search: string) => void;
  /** With it a tap picks, and a button beside the row opens the page. */
  onPick?: (id: string) => void;
  noteOf?: (member: Member) => string;
  obstacleOf?: (id: string) => string | undefined;
  chips?: ReactNode;
}

/** Rows keep their place on screen and take new members, which is cheaper than moving them. */
const byPlace = (_: Member, index: number): string => String(index);

/** A searchable, filtered and sorted list of players or coaches. */
export function MemberList({
  members,
  projections,
  offered,
  search,
  onSearch,
  onPick,
  noteOf,
  obstacleOf,
  chips,
}: Props): ReactElement {
  const styles = useStyles();
  const season = useSeason();
  const navigator = useNavigator();
  const openMember = useOpenMember();
  const refreshControl = usePullToRefresh();
  const free = useTier() === 'free';
  const roomy = useContentWidth() > (onPick ? 340 : 300);
  const list = useRef<FlashListRef<Member>>(null);
  const [filters, setFilters] = useState<Filters>({});
  const [chosen, setChosen] = useState<SortName>('projection');

  const sort = SORTS[chosen].premium && !projections ? 'average' : chosen;
  // The price stands in every row already.
  const shown =
    SORTS[sort].unit === 'cr' ? SORTS[projections ? 'projection' : 'average'] : SORTS[sort];
  const sorted = sortMembers(members, sort, projections);
  const rows = filterMembers(season, sorted, search, filters);
  const active = offered.filter((key) => filters[key] !== undefined).length;
  const firstId = rows[0]?.id;
  useEffect(() => list.current?.scrollToTop(), [firstId, rows.length]);

  const chooseSort = (): void =>
    openMenu(
      'Sort by',
      (Object.keys(SORTS) as SortName[])
        .filter((name) => free || projections || !SORTS[name].premium)
        .map((name) => {
          const { label, premium } = SORTS[name];
          if (premium && free)
            return {
              label,
              icon: Lock,
              note: 'Upgrade to Pro',
              onPress: () => navigator.navigate('Paywall'),
            };
          return {
            label,
            icon: name === sort ? Check : ArrowUpDown,
            tone: name === sort ? 'accent' : 'text',
            onPress: () => setChosen(name),
          };
        }),
    );

  return (
    <>
      <SearchField value={search} onChange={onSearch} />
      <Row wrap style={styles.chips}>
        <Chip
          icon={ArrowUpDown}
          label={SORTS[sort].label}
          spoken={`Sort by: ${SORTS[sort].label}`}
          onPress={chooseSort}
        />
        <Chip
          icon={SlidersHorizontal}
          label={active > 0 ? `Filters · ${active}` : 'Filters'}
          onPress={() =>
            openSheet(
              'Filters',
              <FilterSheet initial={filters} offered={offered} onChange={setFilters} />,
            )
          }
        />
        {chips}
      </Row>
      <Column grow role="group" aria-label="Results">
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={byPlace}
          drawDistance={120}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          ListEmptyComponent={
            <Empty
              icon={Search}
              title="Nobody found"
              message="Try another spelling, or fewer filters."
            />
          }
          renderItem={({ item }) => (
            <Row style={styles.row}>
              <MemberRow
                member={item}
                note={noteOf?.(item)}
                obstacle={obstacleOf?.(item.id)}
                onPress={onPick ?? openMember}
              >
                {roomy && <FormBars scores={item.stats.lastFive} />}
                <Column style={styles.figure}>
                  <Text kind="heading" numeric tone={shown.premium ? 'accent' : 'text'}>
                    {figure(shown.of(item, projections), shown === SORTS.value ? 0 : 1)}
                  </Text>
                  <Text kind="tiny" tone="quiet">
                    {shown.unit}
                  </Text>
                </Column>
              </MemberRow>
              {onPick && (
                <IconButton
                  label={`About ${item.name}`}
                  icon={Info}
                  onPress={() => openMember(item.id)}
                />
              )}
            </Row>
          )}
        />
      </Column>
    </>
  );
}
