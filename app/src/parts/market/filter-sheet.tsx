import { POSITIONS } from '@fba/core/rules/squad';
import { useState, type ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/choices';
import { Column, Row } from '../../ui/layout';
import { closeSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SLOT_NAMES } from '../words';
import type { Filters } from './filters';

const PRICE_CAPS = [5, 6, 8, 10, 12, 15];

interface Props {
  initial: Filters;
  /** The filters that mean something for this list. */
  offered: (keyof Filters)[];
  onChange: (filters: Filters) => void;
}

export function FilterSheet({ initial, offered, onChange }: Props): ReactElement {
  const { league } = useSeason();
  const [filters, setFilters] = useState(initial);
  const change = (next: Filters): void => {
    setFilters(next);
    onChange(next);
  };
  const groups: Record<
    keyof Filters,
    [title: string, { value: string | number; label: string; spoken?: string }[]]
  > = {
    position: ['Position', POSITIONS.map((value) => ({ value, label: SLOT_NAMES[value] }))],
    injury: [
      'Injury status',
      [
        { value: 'fit', label: 'Fit' },
        { value: 'doubtful', label: 'Doubtful' },
        { value: 'out', label: 'Out' },
      ],
    ],
    maxPrice: [
      'Price, at most',
      PRICE_CAPS.map((value) => ({ value, label: `${value}`, spoken: `At most ${value} credits` })),
    ],
    teamId: [
      'Club',
      league.teams.map(({ id, shortName, name }) => ({
        value: id,
        label: shortName,
        spoken: `${shortName}, ${name}`,
      })),
    ],
  };
  return (
    <>
      {offered.map((key) => (
        <Column key={key}>
          <Text kind="label" tone="quiet">
            {groups[key][0]}
          </Text>
          <Row wrap style={{ rowGap: 0 }}>
            {groups[key][1].map(({ value, ...chip }) => (
              <Chip
                key={value}
                {...chip}
                on={filters[key] === value}
                onPress={() =>
                  change({ ...filters, [key]: filters[key] === value ? undefined : value })
                }
              />
            ))}
          </Row>
        </Column>
      ))}
      <Row>
        <Button grow label="Clear all" onPress={() => change({})} />
        <Button grow kind="primary" label="Done" onPress={closeSheet} />
      </Row>
    </>
  );
}
