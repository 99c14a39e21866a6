import { partition } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useProjections } from '../../data/forecasts';
import { useSeason, type Member } from '../../data/season';
import { SearchField } from '../../ui/field';
import { Column } from '../../ui/layout';
import { closeSheet, openSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { MemberRow } from '../member-row';
import { filterMembers, sortMembers } from './filters';

const SHOWN = 12;

interface Props {
  members: Member[];
  /** Those to list ahead of the rest. */
  first?: string[];
  onChoose: (id: string) => void;
}

function MemberSearch({ members, first = [], onChoose }: Props): ReactElement {
  const season = useSeason();
  const projections = useProjections(season.open?.number).data;
  const [search, setSearch] = useState('');
  const sorted = sortMembers(members, projections ? 'projection' : 'average', projections);
  const found = partition(filterMembers(season, sorted, search), ({ id }) =>
    first.includes(id),
  ).flat();
  const choose = (id: string): void => {
    closeSheet();
    onChoose(id);
  };
  return (
    <>
      <SearchField value={search} onChange={setSearch} />
      <Column>
        {found.slice(0, SHOWN).map((member, place) => (
          <MemberRow key={place} member={member} onPress={choose} />
        ))}
        {found.length === 0 && <Text tone="quiet">Nobody found. Try another spelling.</Text>}
        {found.length > SHOWN && (
          <Text kind="note">{`Search to reach ${found.length - SHOWN} more.`}</Text>
        )}
      </Column>
    </>
  );
}

export const askForMember = (title: string, props: Props): void =>
  openSheet(title, <MemberSearch {...props} />);
