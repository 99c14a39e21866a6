import type { Projections } from '@fba/core/rules/outlook';
import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useTier } from '../../data/runtime-context';
import { useSeason, type Member } from '../../data/season';
import { useNavigator } from '../../navigation/routes';
import { Chip } from '../../ui/choices';
import { SearchField } from '../../ui/field';
import { figure } from '../../ui/format';
import { ArrowUpDown, Check, Lock, Search, SlidersHorizontal } from '../../ui/icons';
import { Column, Row, useTextWidth } from '../../ui/layout';
import { openMenu, openSheet } from '../../ui/sheet';
import { Empty } from '../../ui/states';
import { space } from '../../ui/theme';
import { useOpenMember } from '../member-row';
import { usePullToRefresh } from '../screen';
import { FilterSheet } from './filter-sheet';
import { filterMembers, sortMembers, SORTS, type Filters, type SortName } from './filters';
import { MemberListRow } from './member-list-row';
import { PositionChips } from './position-chips';

const styles = StyleSheet.create({
  chips: { rowGap: 0, columnGap: space.xs, marginVertical: -space.xs },
});

interface Props {
  members: Member[];
  projections: Projections | undefined;
  offered: (keyof Filters)[];
  search: string;
  onSearch: (search: string) => void;
  /** With it a tap picks, and a button beside the row opens the page. */
  onPick?: (id: string) => void;
  getNote?: (member: Member) => string;
  getWarning?: (id: string) => string | undefined;
  chips?: ReactNode;
  autoFocus?: boolean;
}

/** Rows hold no state, so index keys are safe, and a new query updates rows without reordering. */
const getIndexKey = (_: Member, index: number): string => String(index);

/** A searchable, filtered and sorted list of players or coaches. */
export function MemberList({
  members,
  projections,
  offered,
  search,
  onSearch,
  onPick,
  getNote,
  getWarning,
  chips,
  autoFocus,
}: Props): ReactElement {
  const season = useSeason();
  const navigator = useNavigator();
  const openMember = useOpenMember();
  const refreshControl = usePullToRefresh();
  const free = useTier() === 'free';
  const showForm = useTextWidth() > (onPick ? 340 : 300);
  const list = useRef<FlatList<Member>>(null);
  const [filters, setFilters] = useState<Filters>({});
  const [selectedSort, setSelectedSort] = useState<SortName>('projection');
  const deferredSearch = useDeferredValue(search);
  const handlePick = useLatestCallback((id: string) => onPick?.(id));

  const sort = SORTS[selectedSort].premium && !projections ? 'average' : selectedSort;
  // Each row's note includes the price, so a price sort displays another metric.
  const metric =
    SORTS[sort].unit === 'cr' ? SORTS[projections ? 'projection' : 'average'] : SORTS[sort];
  const sorted = sortMembers(members, sort, projections);
  const rows = filterMembers(season, sorted, deferredSearch, filters);
  const activeFilterCount = offered.filter((key) => filters[key] !== undefined).length;
  const firstId = rows[0]?.id;
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [firstId, rows.length],
  );

  const openSortMenu = (): void =>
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
            onPress: () => setSelectedSort(name),
          };
        }),
    );

  return (
    <>
      <SearchField value={search} onChange={onSearch} autoFocus={autoFocus} />
      <Row wrap style={styles.chips}>
        <Chip
          icon={ArrowUpDown}
          label={SORTS[sort].label}
          spoken={`Sort by: ${SORTS[sort].label}`}
          onPress={openSortMenu}
        />
        <Chip
          icon={SlidersHorizontal}
          label={activeFilterCount > 0 ? `Filters · ${activeFilterCount}` : 'Filters'}
          onPress={() =>
            openSheet(
              'Filters',
              <FilterSheet initial={filters} offered={offered} onChange={setFilters} />,
            )
          }
        />
        {offered.includes('position') && (
          <PositionChips
            value={filters.position}
            onChange={(position) => setFilters({ ...filters, position })}
          />
        )}
        {chips}
      </Row>
      <Column grow role="group" aria-label="Results" aria-busy={deferredSearch !== search}>
        <FlatList
          ref={list}
          data={rows}
          keyExtractor={getIndexKey}
          windowSize={3}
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
            <MemberListRow
              member={item}
              note={getNote?.(item)}
              warning={getWarning?.(item.id)}
              metricValue={figure(metric.of(item, projections), metric === SORTS.value ? 0 : 1)}
              metricUnit={metric.unit}
              metricTone={metric.premium ? 'accent' : 'text'}
              showForm={showForm}
              onOpen={openMember}
              onPick={onPick && handlePick}
            />
          )}
        />
      </Column>
    </>
  );
}
