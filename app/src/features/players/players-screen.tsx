import { useState, type ReactElement } from 'react';
import { useProjections } from '../../data/forecasts';
import { useSeason } from '../../data/season';
import { MemberList } from '../../parts/market/member-list';
import { Screen } from '../../parts/screen';
import { Segmented } from '../../ui/choices';
import { TeamList } from './team-list';

const LISTS = { players: 'Players', coaches: 'Coaches', teams: 'Teams' };

export function PlayersScreen(): ReactElement {
  const { league, open } = useSeason();
  const projections = useProjections(open?.number).data;
  const [list, setList] = useState<keyof typeof LISTS>('players');
  const [search, setSearch] = useState('');
  return (
    <Screen tab fixed title="Players">
      <Segmented label="List" options={LISTS} value={list} onChange={setList} />
      {list === 'teams' ? (
        <TeamList search={search} onSearch={setSearch} />
      ) : (
        <MemberList
          key={list}
          members={league[list]}
          projections={projections}
          offered={
            list === 'players'
              ? ['position', 'injury', 'maxPrice', 'teamId']
              : ['maxPrice', 'teamId']
          }
          search={search}
          onSearch={setSearch}
        />
      )}
    </Screen>
  );
}
