import type { Position } from '@fba/core/api/fields';
import { POSITIONS } from '@fba/core/rules/squad';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { SLOT_LETTERS, SLOT_NAMES } from '../words';

interface Props {
  value: Position | undefined;
  onChange: (position: Position | undefined) => void;
}

/** The position filter, one tap away. A tap on the selected chip clears it. */
export function PositionChips({ value, onChange }: Props): ReactElement {
  return (
    <Row gap="xs">
      {POSITIONS.map((position) => (
        <Chip
          key={position}
          label={SLOT_LETTERS[position]}
          spoken={`${SLOT_NAMES[position]}s`}
          on={position === value}
          onPress={() => onChange(position === value ? undefined : position)}
        />
      ))}
    </Row>
  );
}
