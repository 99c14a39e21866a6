import type { Team } from '@fba/core/api/league';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSeason } from '../../data/season';
import { useNavigator } from '../../navigation/routes';
import { searchFor } from '../../parts/market/filters';
import { usePullToRefresh } from '../../parts/screen';
import { dotted, nextFixtureOf } from '../../parts/words';
import { SearchField } from '../../ui/field';
import { Search } from '../../ui/icons';
import { Jersey } from '../../ui/jersey';
import { Column, Divider, Row } from '../../ui/layout';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { Touch } from '../../ui/touch';

export function TeamLink({ team }: { team: Team }): ReactElement {
  const navigator = useNavigator();
  const next = nextFixtureOf(useSeason(), team.id);
  return (
    <Touch onPress={() => navigator.push('Team', { id: team.id })}>
      <Row gap="md">
        <Jersey club={team} size={30} />
        <Column grow>
          <Text kind="strong">{team.name}</Text>
          <Text kind="note">{dotted(team.shortName, next && `next: ${next}`)}</Text>
        </Column>
        <Text kind="heading" numeric>{`${team.wins}–${team.losses}`}</Text>
      </Row>
    </Touch>
  );
}

export function TeamList({
  search,
  onSearch,
}: {
  search: string;
  onSearch: (search: string) => void;
}): ReactElement {
  const refreshControl = usePullToRefresh();
  const matches = searchFor(search);
  const teams = useSeason()
    .league.teams.filter(({ name, shortName }) => matches(name, shortName))
    .sort((a, b) => b.wins - a.wins || a.losses - b.losses);
  return (
    <>
      <SearchField value={search} onChange={onSearch} />
      <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
        <Column gap="sm">
          {teams.map((team) => (
            <Column key={team.id} gap="sm">
              <TeamLink team={team} />
              <Divider />
            </Column>
          ))}
          {teams.length === 0 && (
            <Empty icon={Search} title="No team found" message="Try another spelling." />
          )}
        </Column>
      </ScrollView>
    </>
  );
}
