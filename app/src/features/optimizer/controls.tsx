import type { Squad } from '@fba/core/api/lineups';
import type { OptimizerRequest } from '@fba/core/api/optimizer';
import { formatCount } from '@fba/core/format-count';
import type { Market } from '@fba/core/rules/almanac';
import type { OptimizerLimits } from '@fba/core/rules/plans';
import { membersOf } from '@fba/core/rules/squad';
import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { askForMember } from '../../parts/market/member-search';
import { nameOf, shortNameOf } from '../../parts/words';
import { Chip } from '../../ui/choices';
import { ChevronDown, Minus, Plus, X } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { openMenu } from '../../ui/sheet';
import { space } from '../../ui/theme';

const LISTS = [
  { list: 'forceIn', label: 'Force in', prefix: 'In', icon: Plus },
  { list: 'forceOut', label: 'Force out', prefix: 'Out', icon: Minus },
] as const;

interface Props {
  market: Market;
  base: Squad;
  limits: OptimizerLimits;
  request: OptimizerRequest;
  onChange: (changes: Partial<OptimizerRequest>) => void;
}

/** The forced players, and the most changes that a run may make. */
export function Controls({ market, base, limits, request, onChange }: Props): ReactElement {
  const season = useSeason();
  const { players, coaches } = season.league;
  const baseIds = membersOf(base);
  const forcedIds = [...request.forceIn, ...request.forceOut];

  const openForceSheet = ({ list, label }: (typeof LISTS)[number]): void => {
    const members = [...players, ...(limits.mayChangeCoach ? coaches : [])].filter(
      ({ id }) => !forcedIds.includes(id) && (baseIds.includes(id) || market.get(id)?.buyable),
    );
    askForMember(label, {
      members,
      first: list === 'forceOut' ? baseIds : [],
      onChoose: (id) => onChange({ [list]: [...request[list], id] }),
    });
  };
  const openLimitMenu = (): void =>
    openMenu(
      'Most changes',
      Array.from({ length: limits.maxChanges + 1 }, (_, fewer) => limits.maxChanges - fewer).map(
        (maxChanges) => ({
          label:
            maxChanges === 0
              ? 'No changes, only the best roles'
              : `At most ${formatCount(maxChanges, 'change')}`,
          onPress: () => onChange({ maxChanges }),
        }),
      ),
    );

  return (
    <Row wrap style={{ rowGap: 0, columnGap: 6, marginVertical: -space.xs }}>
      {baseIds.length > 0 && (
        <Chip
          icon={ChevronDown}
          label={`Max ${formatCount(request.maxChanges ?? limits.maxChanges, 'change')}`}
          onPress={openLimitMenu}
        />
      )}
      {LISTS.map((entry) => (
        <Chip
          key={entry.list}
          icon={entry.icon}
          label={entry.label}
          onPress={() => openForceSheet(entry)}
        />
      ))}
      {LISTS.flatMap(({ list, prefix }) =>
        request[list].map((id) => (
          <Chip
            key={id}
            on
            icon={X}
            label={`${prefix}: ${shortNameOf(season, id)}`}
            spoken={`${nameOf(season, id)} forced ${prefix.toLowerCase()}`}
            onPress={() => onChange({ [list]: request[list].filter((other) => other !== id) })}
          />
        )),
      )}
    </Row>
  );
}
